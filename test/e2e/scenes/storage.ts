import { configureFake, getButton } from '../support/phone';

async function relaunchWithValues(page, values) {
  await configureFake(page, 'keyValueStorage', 'setMany', values);
  // The preview copies its storage to IndexedDB asynchronously.
  await page.waitForTimeout(1000);
  await page.reload();
}

export const scenes = {
  full: {
    link: '/settings',
    async prepareScene(page, t) {
      await configureFake(page, 'keyValueStorage', 'setFault', 'full');
      await page.getByText(t('settings.showSeconds')).tap();
    },
  },
  'read-failed': {
    async prepareScene(page, t) {
      await configureFake(page, 'keyValueStorage', 'setFault', 'readError');
      await getButton(page, t('tools.ocr')).tap();
      await page.getByText(t('common.storage.readFailedTitle')).waitFor();
    },
  },
  'damaged-record': {
    link: '/memo',
    sample: '1',
    async prepareScene(page) {
      await relaunchWithValues(page, { 'memos/damaged': '{' });
      await page.getByRole('alert').waitFor();
    },
  },
  'newer-format': {
    async prepareScene(page, t) {
      await relaunchWithValues(page, { metadata: '{"formatVersion":99}' });
      await page.getByText(t('common.storage.newerFormatTitle')).waitFor();
    },
  },
};
