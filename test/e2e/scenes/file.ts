import { getButton } from '../support/phone';

const FILLED = { link: '/file', sample: '1' };

const PDF = /^(Spring catalogue|春のカタログ)/;
const LOCKED_PDF = /^(Payslip|給与明細)/;
const IMAGE = /^(Mount Fuji|夜明けの富士山)/;
const LONG_NAME_IMAGE = /^(Third floor|4月の移転後)/;
const TEXT = /^(Meeting minutes|議事録)/;
const LONG_TEXT = /^(Orders|注文一覧)/;

const TEXT_PATH = 'recentFiles/sample2.txt';

function openFile(page, name) {
  return page.getByText(name).tap();
}

async function openPasswordSheet(page, t) {
  await openFile(page, LOCKED_PDF);
  await getButton(page, t('file.password.enter')).tap();
}

function createViewerScene(name) {
  return {
    ...FILLED,
    async prepareScene(page, t) {
      await openFile(page, name);
      await page.getByLabel(t('file.zoomIn')).waitFor();
    },
  };
}

/** `changeFile(path)` runs in the page before the file opens. */
function createFailureScene(failure, name, path, changeFile) {
  return {
    ...FILLED,
    async prepareScene(page, t) {
      await page.evaluate(changeFile, path);
      await openFile(page, name);
      await page.getByText(t(`file.failures.${failure}.title`)).waitFor();
    },
  };
}

function writeBinaryData(path) {
  return window.preview.services.files.writeBytes(
    path,
    Uint8Array.of(0, 0, 0, 1, 2, 3, 0, 0),
  );
}

export const scenes = {
  empty: { link: '/file' },
  list: FILLED,
  actions: {
    ...FILLED,
    async prepareScene(page, t) {
      await page.getByLabel(/(Spring catalogue|春のカタログ)\.pdf/).tap();
      await getButton(page, t('file.remove')).waitFor();
    },
  },
  clear: {
    ...FILLED,
    prepareScene: (page, t) => getButton(page, t('file.clear.action')).tap(),
  },
  copying: {
    ...FILLED,
    async prepareScene(page, t) {
      await page.evaluate(() =>
        window.preview.services.documentPicker.setFileChooser(
          () => new Promise(() => {}),
        ),
      );
      await getButton(page, t('file.openFile')).tap();
    },
  },
  refused: {
    ...FILLED,
    async prepareScene(page, t) {
      await page.evaluate(() =>
        window.preview.services.documentPicker.setFileChooser(async () => [
          { name: 'server.log', bytes: new Uint8Array(12_000_000) },
        ]),
      );
      await getButton(page, t('file.openFile')).tap();
      await page
        .getByText(/server\.log/)
        .first()
        .waitFor();
    },
  },
  pdf: createViewerScene(PDF),
  image: createViewerScene(IMAGE),
  text: createViewerScene(TEXT),
  'long-text': createViewerScene(LONG_TEXT),
  'go-to-page': {
    ...FILLED,
    async prepareScene(page, t) {
      await openFile(page, PDF);
      await page.getByText('1 / 24').tap();
      await page.getByRole('textbox').fill('99');
      await getButton(page, t('file.pages.submit')).tap();
    },
  },
  locked: {
    ...FILLED,
    async prepareScene(page, t) {
      await openFile(page, LOCKED_PDF);
      await getButton(page, t('file.password.enter')).waitFor();
    },
  },
  password: { ...FILLED, prepareScene: openPasswordSheet },
  'wrong-password': {
    ...FILLED,
    async prepareScene(page, t) {
      await openPasswordSheet(page, t);
      await page
        .getByLabel(t('file.password.field'), { exact: true })
        .fill('wrong');
      await getButton(page, t('common.open')).tap();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  missing: createFailureScene('missing', TEXT, TEXT_PATH, path =>
    window.preview.services.files.removeFile(path),
  ),
  'no-text': createFailureScene('empty', TEXT, TEXT_PATH, path =>
    window.preview.services.files.writeText(path, ''),
  ),
  unsupported: createFailureScene(
    'unsupported',
    TEXT,
    TEXT_PATH,
    writeBinaryData,
  ),
  damaged: createFailureScene(
    'damaged',
    LONG_NAME_IMAGE,
    'recentFiles/sample4.svg',
    writeBinaryData,
  ),
  'read-failed': createFailureScene('readFailed', TEXT, TEXT_PATH, () =>
    window.preview.services.files.setFault('readError'),
  ),
};
