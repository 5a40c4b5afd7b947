import { expect, test } from '@playwright/test';
import { buildVectorData } from '../fixtures/drawing';
import { dragFinger, getButton, getCenter, openApp } from './support/phone';
import { resizeViewport, VIEWPORTS } from './support/scenes';

function getCanvas(page) {
  return page.getByRole('img', { name: /^Page with/ });
}

function getStrokes(page) {
  return getCanvas(page).locator('path');
}

async function openNewNote(page) {
  await openApp(page, { link: '/drawing' });
  await getButton(page, 'New note').tap();
  await getCanvas(page).waitFor();
  // The gallery is hidden when the transition ends. Until then the page still moves.
  await page.getByText('No handwritten notes yet').waitFor({ state: 'hidden' });
}

async function drawDiagonal(page) {
  await openNewNote(page);
  await dragFinger(page, { x: 150, y: 300 }, { x: 250, y: 350 });
  return getStrokes(page).boundingBox();
}

/** Moves two fingers that start 100 points apart, one above the other. */
async function moveTwoFingers(page, upperDeltaY, lowerDeltaY) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 20; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: 200, y: 190 + (upperDeltaY * step) / 20 },
        { id: 1, x: 200, y: 290 + (lowerDeltaY * step) / 20 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a tap leaves a dot under the finger', async ({ page }) => {
  await openNewNote(page);
  await page.touchscreen.tap(120, 300);
  expect(await getCenter(getStrokes(page))).toEqual({
    x: expect.closeTo(120, -0.5),
    y: expect.closeTo(300, -0.5),
  });
});

test('rotation keeps the proportions of a stroke', async ({ page }) => {
  const portrait = await drawDiagonal(page);
  await resizeViewport(page, VIEWPORTS.landscape);
  const landscape = await getStrokes(page).boundingBox();
  expect(landscape.width).toBeGreaterThan(portrait.width);
  expect(landscape.width / landscape.height).toBeCloseTo(
    portrait.width / portrait.height,
  );
});

test('a pinch leaves no mark', async ({ page }) => {
  await drawDiagonal(page);
  await moveTwoFingers(page, -50, 150);
  await expect(getStrokes(page)).toHaveCount(1);
});

test('a pinch zooms the page', async ({ page }) => {
  const { width } = await drawDiagonal(page);
  await moveTwoFingers(page, -50, 150);
  expect((await getStrokes(page).boundingBox()).width).toBeGreaterThan(
    width * 1.5,
  );
});

test('a dot on a zoomed page is under the finger', async ({ page }) => {
  await openNewNote(page);
  await moveTwoFingers(page, -50, 150);
  await page.waitForTimeout(500);
  await page.touchscreen.tap(120, 300);
  expect(await getCenter(getStrokes(page))).toEqual({
    x: expect.closeTo(120, -0.5),
    y: expect.closeTo(300, -0.5),
  });
});

test('two fingers scroll the page in landscape', async ({ page }) => {
  await drawDiagonal(page);
  await resizeViewport(page, VIEWPORTS.landscape);
  const { y } = await getStrokes(page).boundingBox();
  await moveTwoFingers(page, -110, -110);
  expect((await getStrokes(page).boundingBox()).y).toBeLessThan(y - 60);
});

test('a 3 MB drawing reloads with a new stroke', async ({ page }) => {
  const text = JSON.stringify(buildVectorData(4000));
  expect(text.length).toBeGreaterThan(3_000_000);
  await openApp(page, { link: '/drawing' });
  await page.evaluate(async json => {
    const { services, stores } = window.preview;
    const strokePath = 'drawings/large.json';
    await services.files.writeText(strokePath, json);
    stores.collections.drawings.createRecord({ title: 'Large', strokePath });
  }, text);
  await getButton(page, /^Large,/).tap();
  await getCanvas(page).waitFor();
  await page.getByRole('radio', { name: 'Red' }).tap();
  await page.touchscreen.tap(120, 300);
  await page.waitForTimeout(2000);
  await page.reload();
  await getButton(page, /^Large,/).tap();
  await getCanvas(page).waitFor();
  await expect(getStrokes(page)).toHaveCount(4001);
});
