import { expect, test } from '@playwright/test';
import {
  dragFinger,
  getButton,
  getCenter,
  openApp,
  waitForSortableList,
} from './support/phone';
import { pauseSlideshow } from './support/photo';

const LEFT = { x: 80, y: 400 };
const RIGHT = { x: 300, y: 400 };

test.beforeEach(({ page }) => openApp(page, { link: '/photo', sample: '1' }));

test('a swipe to the left shows the next photo', async ({ page }) => {
  await getButton(page, 'Photo 5').tap();
  await pauseSlideshow(page);
  await dragFinger(page, RIGHT, LEFT);
  await expect(page.getByText('6 / 12')).toBeVisible();
});

test('a swipe to the right shows the previous photo', async ({ page }) => {
  await getButton(page, 'Photo 5').tap();
  await pauseSlideshow(page);
  await dragFinger(page, LEFT, RIGHT);
  await expect(page.getByText('4 / 12')).toBeVisible();
});

test('a tap on the photo hides the controls', async ({ page }) => {
  await getButton(page, 'Play').tap();
  await pauseSlideshow(page);
  await page.touchscreen.tap(RIGHT.x, RIGHT.y);
  await expect(getButton(page, 'Close')).toBeHidden();
});

test('dragging a handle moves the photo', async ({ page }) => {
  await getButton(page, 'Reorder or remove photos').tap();
  await waitForSortableList(page);
  const from = await getCenter(getButton(page, 'Reorder Photo 1'));
  const to = await getCenter(getButton(page, 'Reorder Photo 3'));
  const images = page.locator('img');
  const firstUri = await images.first().getAttribute('src');
  await dragFinger(page, from, to, { holdMs: 300 });
  await expect(images.nth(2)).toHaveAttribute('src', firstUri);
});

test('the preloaded slide becomes opaque after the interval', async ({
  page,
}) => {
  await getButton(page, 'Play').tap();
  const images = page.getByTestId('slide-image');
  const nextUri = await images.nth(1).locator('img').getAttribute('src');
  await page.clock.fastForward(10_000);
  await expect(images.first().locator('img')).toHaveAttribute('src', nextUri);
  await expect(images.first().locator('..')).toHaveCSS('opacity', '1');
});
