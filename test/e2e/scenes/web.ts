import { getButton } from '../support/phone';

const EMPTY = { link: '/web' };
const FILLED = { link: '/web', sample: '1' };

function createScene(...steps) {
  return {
    ...FILLED,
    async prepareScene(page, t) {
      await page.getByRole('searchbox').waitFor();
      for (const runStep of steps) {
        await runStep(page, t);
      }
    },
  };
}

const tapButton = key => (page, t) => getButton(page, t(key)).tap();
const tapLink = name => page => page.getByRole('link', { name }).tap();
const waitForButton = key => (page, t) => getButton(page, t(key)).waitFor();
const enterQuery = query => page => page.getByRole('searchbox').fill(query);
const openJournal = page => page.getByText('journal.example.com').tap();

function createFailureScene(failure) {
  return createScene(
    page =>
      page.evaluate(
        value => window.preview.services.browser.setFailure(value),
        failure,
      ),
    openJournal,
    waitForButton('common.retry'),
  );
}

export const scenes = {
  empty: EMPTY,
  list: FILLED,
  address: createScene(enterQuery('example.org')),
  'no-results': createScene(enterQuery('lighthouse')),
  reorder: createScene(page => page.getByRole('switch').tap()),
  actions: createScene(page =>
    getButton(
      page,
      /^(More actions for Desk journal|机の上の便りの操作)$/,
    ).tap(),
  ),
  'form-error': createScene(
    tapButton('web.addBookmark'),
    (page, t) =>
      page
        .getByLabel(t('web.form.url'), { exact: true })
        .fill('file:///notes.txt'),
    (page, t) =>
      page.getByLabel(t('common.name'), { exact: true }).press('Enter'),
    page => page.getByRole('alert').waitFor(),
  ),
  loading: createScene(
    enterQuery('slow.example'),
    page => getButton(page, /slow\.example/).tap(),
    waitForButton('web.stop'),
  ),
  page: createScene(openJournal, waitForButton('web.reload')),
  'http-page': createScene(
    openJournal,
    tapLink(/Back issues|バックナンバー/),
    waitForButton('web.reload'),
  ),
  'add-page': createScene(
    openJournal,
    tapLink(/notebook|ノート/),
    waitForButton('web.reload'),
    tapButton('web.addBookmark'),
  ),
  'other-app': createScene(openJournal, tapLink(/editor|編集部/)),
  offline: createFailureScene('offline'),
  unreachable: createFailureScene('unreachable'),
  timeout: createFailureScene('timeout'),
  crashed: createFailureScene('crashed'),
  insecure: createFailureScene('insecure'),
  refused: createScene(
    page =>
      page.evaluate(() =>
        window.preview.stores.collections.bookmarks.updateRecord('bookmark0', {
          url: 'file:///notes.txt',
        }),
      ),
    (page, t) => page.getByText(t('web.refusedTitle')).tap(),
  ),
};
