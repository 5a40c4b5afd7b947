import { configureFake, getButton } from '../support/phone';

const MENU_URL = 'https://cafe.example.com/menu?table=12';

function createScene(prepareScene) {
  return { link: '/qr', prepareScene };
}

function selectTab(page, t, tab) {
  return page.getByRole('tab', { name: t(`qr.tabs.${tab}`) }).tap();
}

function denyPrompts(page) {
  return configureFake(page, 'permissions', 'setPromptAnswer', 'denied');
}

function createScanScene(scannerState, expectedButtonKey) {
  return createScene(async (page, t) => {
    await page.evaluate(
      state => window.preview.services.qrScanner.state.setState(state),
      scannerState,
    );
    await getButton(page, t('qr.scan.start')).tap();
    if (expectedButtonKey) {
      await getButton(page, t(expectedButtonKey)).waitFor();
    }
  });
}

function createHistoryScene(getTarget) {
  return {
    link: '/qr',
    sample: '1',
    async prepareScene(page, t) {
      await selectTab(page, t, 'history');
      await getTarget?.(page, t).tap();
    },
  };
}

async function enterContent(page, t, content) {
  await selectTab(page, t, 'create');
  await page.getByLabel(t('qr.create.label')).fill(content);
}

export const scenes = {
  'camera-request': createScene(),
  'camera-denied': createScene(async (page, t) => {
    await denyPrompts(page);
    await getButton(page, t('qr.scan.start')).tap();
  }),
  'camera-unavailable': createScanScene({ camera: undefined }),
  'camera-failed': createScanScene({ isFailing: true }, 'common.retry'),
  viewfinder: createScanScene({}),
  'result-link': createScanScene(
    { visibleContents: [MENU_URL] },
    'common.close',
  ),
  'result-text': createScanScene(
    { visibleContents: ['会議室 4B / Meeting room 4B'] },
    'common.close',
  ),
  'create-empty': createScene((page, t) => selectTab(page, t, 'create')),
  'create-filled': createScene((page, t) => enterContent(page, t, MENU_URL)),
  'create-too-long': createScene((page, t) =>
    enterContent(page, t, 'あ'.repeat(778)),
  ),
  'create-saved': createScene(async (page, t) => {
    await enterContent(page, t, MENU_URL);
    await getButton(page, t('qr.image.save')).tap();
    await getButton(page, t('qr.image.saved')).waitFor();
  }),
  'photos-denied': createScene(async (page, t) => {
    await denyPrompts(page);
    await enterContent(page, t, 'hello desk');
    await getButton(page, t('qr.image.save')).tap();
  }),
  'history-empty': createScene((page, t) => selectTab(page, t, 'history')),
  'history-list': createHistoryScene(),
  'history-entry': createHistoryScene(page =>
    page.getByRole('button', { name: /4B/ }).first(),
  ),
  'history-menu': createHistoryScene(page => page.getByLabel(/cafe\.example/)),
};
