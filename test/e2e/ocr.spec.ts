import { expect, test } from '@playwright/test';
import { scenes } from './scenes/ocr';
import { openScene } from './support/scenes';

test('a double tap enlarges the scanned image three times', async ({
  page,
}) => {
  await openScene(page, scenes.result, 'en');
  const frame = page.getByRole('img', { name: 'Scanned image' });
  await frame.dblclick();
  const frameBox = await frame.boundingBox();
  const image = frame.locator('img').last();
  await expect
    .poll(async () => (await image.boundingBox()).width / frameBox.width)
    .toBeCloseTo(3);
});
