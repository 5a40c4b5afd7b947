import { finishAnimations, pressButton, renderApp } from './app';

/** Launches Files and picks a file. `content` is text or bytes. */
export async function openFile(
  name,
  content,
  { mimeType, fault = 'none' } = {},
) {
  const app = await renderApp({ link: '/file' });
  app.services.files.setFault(fault);
  app.services.documentPicker.setFileChooser(async () => [
    { name, mimeType, bytes: new Uint8Array(Buffer.from(content)) },
  ]);
  await pressButton('Open a file');
  await finishAnimations();
  return app;
}
