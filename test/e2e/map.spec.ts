import { expect, test } from '@playwright/test';
import { dragFinger, getButton, getCenter, openApp } from './support/phone';

const EMPTY_POINT = { x: 200, y: 190 };

async function openSampleMap(page) {
  await openApp(page, { link: '/map', sample: '1' });
  const marker = getButton(page, 'Corner café');
  await marker.tap({ trial: true });
  return { marker, start: await getCenter(marker) };
}

test('a long press adds a marker under the finger', async ({ page }) => {
  await openSampleMap(page);
  await dragFinger(page, EMPTY_POINT, EMPTY_POINT, {
    holdMs: 800,
    stepCount: 0,
  });
  await page.getByLabel('Title').fill('Library');
  await getButton(page, 'Save').tap();
  const { x, y, width, height } = await getButton(
    page,
    'Library',
  ).boundingBox();
  expect(x + width / 2).toBeCloseTo(200, -1);
  expect(y + height).toBeCloseTo(190, -1);
});

test('dragging a marker moves its note', async ({ page }) => {
  const { start } = await openSampleMap(page);
  await dragFinger(page, start, EMPTY_POINT);
  await expect(page.getByText('“Corner café” moved')).toBeVisible();
});

test('dragging the map pans it', async ({ page }) => {
  const { marker, start } = await openSampleMap(page);
  await dragFinger(page, EMPTY_POINT, { x: 200, y: 390 });
  expect((await getCenter(marker)).y - start.y).toBeGreaterThan(150);
});

test('the mouse wheel zooms around the pointer', async ({ page }) => {
  const { marker, start } = await openSampleMap(page);
  await page.mouse.move(start.x - 60, start.y);
  await page.mouse.wheel(0, -300);
  await expect
    .poll(async () => (await getCenter(marker)).x - start.x)
    .toBeGreaterThan(10);
});
