import { expect, test } from '@playwright/test';
import { getButton, openApp } from './support/phone';
import { VIEWPORTS } from './support/scenes';

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test(`the keypad and Start fit the ${sizeName} size without scrolling`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { link: '/timer' });
    await expect(getButton(page, '00')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Start')).toBeInViewport({ ratio: 1 });
  });
}

for (const mode of ['focus', 'stopwatch']) {
  test(`the ${mode} digits are over 100 points tall in landscape`, async ({
    page,
  }) => {
    await page.setViewportSize(VIEWPORTS.landscape);
    await openApp(page, { link: `/${mode}` });
    await expect
      .poll(async () => (await page.getByRole('timer').boundingBox()).height)
      .toBeGreaterThan(100);
  });
}

test('the ring is half empty at half time', async ({ page }) => {
  await openApp(page, { link: '/timer' });
  await getButton(page, '10 min').tap();
  await getButton(page, 'Pause').waitFor();
  await page.clock.fastForward('05:00');
  const arc = page.locator('circle[stroke-dasharray]').last();
  await expect
    .poll(
      async () =>
        (await arc.getAttribute('stroke-dashoffset')) /
        parseFloat(await arc.getAttribute('stroke-dasharray')),
    )
    .toBeCloseTo(0.5, 1);
});

test('a running timer survives a reload', async ({ page }) => {
  await openApp(page, { link: '/timer' });
  await getButton(page, '5 min').tap();
  await expect(page.getByRole('timer')).toHaveText(/^04:5/);
  await page.reload();
  await expect(page.getByText('Ends at 9:46')).toBeVisible();
});
