export function chooseFile({ documentPicker }, content, name = 'backup.json') {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  documentPicker.setFileChooser(async () => [{ name, bytes }]);
}

export async function saveBackupText({ services, stores }) {
  await stores.backup.saveBackup();
  return services.documentPicker.savedDocuments.at(-1).text;
}

export function openBackupText({ services, stores }, text) {
  chooseFile(services, text);
  return stores.backup.openBackup();
}

export async function restoreBackupText(device, text) {
  const { backup } = await openBackupText(device, text);
  await device.stores.backup.restoreBackup(backup);
}
