import { expect, test } from '@playwright/test';
import { getButton } from './support/phone';

test.use({ viewport: { width: 1400, height: 900 } });

test('rotating the preview frame opens the Desk display', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Rotate').click();
  await expect(
    page.frameLocator('iframe').getByRole('switch', { name: 'Dim the screen' }),
  ).toBeVisible();
});
