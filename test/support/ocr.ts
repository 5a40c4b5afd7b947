import { EXTRACTION_LATENCY_MS } from '../fakes/localAi';
import { RECOGNITION_LATENCY_MS } from '../fakes/textRecognizer';
import { advanceClock, finishAnimations, pressButton, renderApp } from './app';

const PHOTO = { name: 'card.jpg', bytes: new Uint8Array([1]) };

/** Opens Scan text. The camera and the photo picker each return one image. */
export async function renderScanStart(configureServices) {
  const app = await renderApp({
    link: '/ocr',
    configureServices(services) {
      services.imagePicker.setFileChooser(async () => [PHOTO]);
      configureServices?.(services);
    },
  });
  const { contacts, memos } = app.stores.collections;
  return { ...app, contacts, memos };
}

export function finishRecognition() {
  return advanceClock(RECOGNITION_LATENCY_MS);
}

/** Scans an image. The fake recognizer reads it as the sample business card by default. */
export async function renderScanResult(configureServices) {
  const app = await renderScanStart(configureServices);
  await pressButton('Choose an image');
  await finishRecognition();
  return app;
}

export function renderScannedText(text) {
  return renderScanResult(({ textRecognizer }) => textRecognizer.setText(text));
}

export async function finishExtraction() {
  await advanceClock(EXTRACTION_LATENCY_MS);
  // The progress sheet closes, and then the proposal sheet opens.
  await finishAnimations();
  await finishAnimations();
}
