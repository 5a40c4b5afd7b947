import { getButton } from '../support/phone';

const EMPTY = { link: '/memo' };
const FILLED = { link: '/memo', sample: '1' };

async function openFirstMemo(page, t) {
  await page
    .getByText(/^(Review agenda|明日のミーティング資料)$/)
    .first()
    .tap();
  await getButton(page, t('common.more')).waitFor();
}

export const scenes = {
  empty: EMPTY,
  list: FILLED,
  search: {
    ...FILLED,
    prepareScene: page => page.getByRole('searchbox').fill('4b'),
  },
  'no-results': {
    ...FILLED,
    prepareScene: page => page.getByRole('searchbox').fill('zeppelin'),
  },
  new: {
    ...EMPTY,
    prepareScene: (page, t) => getButton(page, t('memo.newMemo')).tap(),
  },
  editor: { ...FILLED, prepareScene: openFirstMemo },
  menu: {
    ...FILLED,
    async prepareScene(page, t) {
      await openFirstMemo(page, t);
      await getButton(page, t('common.more')).tap();
    },
  },
  'too-long': {
    ...FILLED,
    async prepareScene(page, t) {
      await openFirstMemo(page, t);
      await page
        .getByLabel(t('memo.body'), { exact: true })
        .fill(''.padEnd(200_001, 'Minutes of the annual meeting. '));
    },
  },
  'deleted-remotely': {
    ...FILLED,
    async prepareScene(page, t) {
      await openFirstMemo(page, t);
      await page.evaluate(() =>
        window.preview.stores.collections.memos.deleteRecord('memo0'),
      );
    },
  },
};
