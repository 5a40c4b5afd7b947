import { expect, test } from '@playwright/test';
import { dragFinger, getCenter, openApp } from './support/phone';

async function openImage(page) {
  await openApp(page, { link: '/file', sample: '1' });
  await page.getByText('Mount Fuji at dawn.jpg').tap();
  const viewport = page.getByRole('img', { name: /^Mount Fuji/ });
  // The screen's transition scales it up from its centre.
  await expect.poll(() => viewport.boundingBox()).toMatchObject({ x: 0 });
  return viewport;
}

async function spreadFingers(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  for (const offset of [30, 45, 60, 75, 90, 120, 150]) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x - offset, y },
        { x: x + offset, y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a double tap zooms an image', async ({ page }) => {
  const { x, y } = await getCenter(await openImage(page));
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await expect(page.getByText('300%')).toBeVisible();
});

test('a pinch zooms an image', async ({ page }) => {
  await spreadFingers(page, await getCenter(await openImage(page)));
  await expect(page.getByText(/^[2-5]\d\d%$/)).toBeVisible();
});

test('a drag moves a zoomed image as far as its edge', async ({ page }) => {
  const viewport = await openImage(page);
  const image = viewport.locator('img');
  const { width } = await viewport.boundingBox();
  await page.getByLabel('Zoom in').tap();
  await expect
    .poll(() => image.boundingBox())
    .toMatchObject({ width: width * 2 });
  await dragFinger(page, { x: 60, y: 400 }, { x: 370, y: 400 });
  await expect.poll(() => image.boundingBox()).toMatchObject({ x: 0 });
});
