/** Friday, 09:41 in Tokyo. The clock runs on from there. */
const DEFAULT_NOW = '2027-01-08T09:41:00+09:00';

/** Opens the app alone. `parameters` are those of `/phone.html`: `link`, `lang` and `sample`. */
export async function openApp(page, { now = DEFAULT_NOW, ...parameters } = {}) {
  await page.clock.install({ time: new Date(now) });
  await page.goto(`/phone.html?${new URLSearchParams(parameters)}`);
  await page.getByRole('button').first().waitFor();
}

/** Matches `name` exactly when it is a string. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Drags one finger in a straight line. It is still for `holdMs` before and `restMs` after.
 * Without a rest the drag ends as a fling, and Chromium ignores the tap that follows one.
 */
export async function dragFinger(
  page,
  from,
  to,
  { holdMs = 100, restMs = 0, stepCount = 12 } = {},
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [from],
  });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= stepCount; step += 1) {
    const x = from.x + ((to.x - from.x) * step) / stepCount;
    const y = from.y + ((to.y - from.y) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
    });
    await page.waitForTimeout(20);
  }
  await page.waitForTimeout(restMs);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** Calls a method of a fake, such as `setLatency` of `localAi`. */
export function configureFake(page, serviceName, methodName, value) {
  return page.evaluate(
    call =>
      window.preview.services[call.serviceName][call.methodName](call.value),
    { serviceName, methodName, value },
  );
}

/**
 * A drag needs the list's viewable rows. Unlike React Native, react-native-web reports
 * them only once every running animation has ended.
 */
export function waitForSortableList(page) {
  return page.waitForTimeout(1000);
}
