import { getButton } from './phone';

/** Calls a setter of a fake, such as `setLatency` of `localAi`. */
export function configureFake(page, serviceName, methodName, value) {
  return page.evaluate(
    call =>
      window.preview.services[call.serviceName][call.methodName](call.value),
    { serviceName, methodName, value },
  );
}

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
