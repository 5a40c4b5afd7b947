import { expect, test } from '@playwright/test';
import { dragFinger, getButton, getCenter, openApp } from './support/phone';
import { VIEWPORTS } from './support/scenes';

const SIX_WEEK_MONTH = '2027-05-14T09:41:00+09:00';

const SIZES = {
  ...VIEWPORTS,
  smallLandscape: { width: 568, height: 320 },
  tabletLandscape: { width: 1180, height: 820 },
};

/** The distance from the bottom of the month grid to the bottom of `container`. */
async function getBottomClearance(container) {
  const outer = await container.boundingBox();
  const grid = await container.getByTestId('month-grid').boundingBox();
  return outer.y + outer.height - (grid.y + grid.height);
}

for (const [sizeName, viewport] of Object.entries(SIZES)) {
  test.describe(`at the ${sizeName} size`, () => {
    test.use({ viewport });

    test('a six-week month fits the Desk display', async ({ page }) => {
      await openApp(page, { link: '/desk', now: SIX_WEEK_MONTH });
      await expect
        .poll(() => getBottomClearance(getButton(page, 'Calendar, May 2027')))
        .toBeGreaterThanOrEqual(0);
    });
  });
}

test('a six-week month fits its card in Schedule after rotation', async ({
  page,
}) => {
  await openApp(page, { link: '/schedule', now: SIX_WEEK_MONTH });
  await getButton(page, 'Continue').click();
  await page.setViewportSize(SIZES.smallLandscape);
  await expect(page.getByRole('radio', { name: 'May 31' })).toBeInViewport();
  await expect
    .poll(() => getBottomClearance(page.getByRole('radiogroup')))
    .toBeGreaterThanOrEqual(0);
});

test('a swipe to the left shows the next month', async ({ page }) => {
  await openApp(page, { link: '/schedule' });
  await getButton(page, 'Continue').click();
  const start = await getCenter(
    page.getByRole('radio', { name: 'January 16' }),
  );
  await dragFinger(
    page,
    start,
    { ...start, x: start.x - 200 },
    { holdMs: 0, stepCount: 4 },
  );
  await expect(
    page.getByRole('heading', { name: 'February 2027' }),
  ).toBeVisible();
});

test('the sample events and weather survive a reload', async ({ page }) => {
  await openApp(page, { link: '/desk', sample: '1' });
  await page.getByText('6°C').waitFor();
  await page.reload();
  await expect(page.getByText('6°C')).toBeVisible();
  await expect(getButton(page, /Team review/)).toBeVisible();
});
