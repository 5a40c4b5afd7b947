import { getButton } from '../support/phone';

const NEWER_BACKUP = {
  format: 'fudebako-backup',
  formatVersion: 1,
  createdAt: Date.parse('2027-01-07T18:30:00+09:00'),
  settings: {},
  focusLog: [],
  collections: { recipes: [{}, {}] },
  files: {},
};

function openBackupScreen(page, t) {
  return page.getByText(t('backup.rowHint')).tap();
}

async function chooseFile(page, t, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('backup.open')).tap();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}

export const scenes = {
  main: { link: '/settings', sample: 1, prepareScene: openBackupScreen },
  preview: {
    link: '/settings',
    sample: 1,
    async prepareScene(page, t) {
      await openBackupScreen(page, t);
      await getButton(page, t('backup.save')).waitFor();
      const { name, text } = await page.evaluate(async () => {
        await window.preview.stores.backup.saveBackup();
        return window.preview.services.documentPicker.savedDocuments[0];
      });
      await chooseFile(page, t, name, text);
      await page.getByText(t('backup.previewTitle')).waitFor();
    },
  },
  'unknown-records': {
    link: '/settings',
    async prepareScene(page, t) {
      await openBackupScreen(page, t);
      await chooseFile(page, t, 'backup.json', JSON.stringify(NEWER_BACKUP));
      await page.getByText(t('backup.previewTitle')).waitFor();
    },
  },
  refused: {
    link: '/settings',
    async prepareScene(page, t) {
      await openBackupScreen(page, t);
      await chooseFile(
        page,
        t,
        'Fudebako-backup-2027-01-08.json',
        '{"format":"fudebako-backup",',
      );
      await page.getByText(t('backup.refusedTitle')).waitFor();
    },
  },
};
