import type { DocumentToSave } from '../../src/services/documentPicker';
import type { ChosenFile, FileChooser } from '../fakes/fileChooser';

async function readChosenFile(file: File): Promise<ChosenFile> {
  return {
    name: file.name,
    mimeType: file.type || undefined,
    bytes: new Uint8Array(await file.arrayBuffer()),
  };
}

export const chooseBrowserFiles: FileChooser = ({ accept, isMultiple }) =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: isMultiple,
    });
    input.onchange = () =>
      resolve(Promise.all([...(input.files ?? [])].map(readChosenFile)));
    input.oncancel = () => resolve([]);
    input.click();
  });

export function downloadDocument({
  name,
  mimeType,
  text,
}: DocumentToSave): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
