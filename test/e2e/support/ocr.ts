import { configureFake, getButton } from './phone';

export async function scanDocument(page, t, { svg, text }) {
  await configureFake(page, 'textRecognizer', 'setText', text);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, t('ocr.chooseImage')).tap(),
  ]);
  await fileChooser.setFiles({
    name: 'document.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(svg),
  });
}
