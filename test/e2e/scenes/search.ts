import { getButton } from '../support/phone';

async function enterQuery(page, t, query) {
  await getButton(page, t('common.search')).tap();
  await page.getByRole('searchbox').fill(query);
}

export const scenes = {
  empty: { prepareScene: (page, t) => enterQuery(page, t, '') },
  results: {
    sample: '1',
    prepareScene(page, t) {
      const language = new URL(page.url()).searchParams.get('lang');
      return enterQuery(page, t, language === 'ja' ? '確認' : 'plan');
    },
  },
  'many-tools': {
    sample: '1',
    prepareScene: (page, t) => enterQuery(page, t, '2'),
  },
  'one-tool': {
    sample: '1',
    async prepareScene(page, t) {
      await enterQuery(page, t, '2');
      await page.getByRole('checkbox', { name: t('tools.contact') }).tap();
    },
  },
  'no-results': { prepareScene: (page, t) => enterQuery(page, t, 'zeppelin') },
};
