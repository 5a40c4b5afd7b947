import { test } from '@playwright/test';
import { openScene, resizeViewport, SCENES, VIEWPORTS } from './support/scenes';

for (const { name, scene } of SCENES) {
  for (const language of ['en', 'ja']) {
    for (const colorScheme of ['light', 'dark']) {
      test(`${name} ${language}-${colorScheme}`, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await openScene(page, scene, language);
        for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
          await resizeViewport(page, viewport);
          await page.screenshot({
            path: `screenshots/${name}/${sizeName}-${language}-${colorScheme}.png`,
          });
        }
      });
    }
  }
}
