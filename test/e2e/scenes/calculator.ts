import { getButton } from '../support/phone';

const link = '/calculator';

function createScene(keys, options = {}) {
  return {
    link,
    ...options,
    async prepareScene(page) {
      for (const key of keys) {
        await page
          .getByRole('button')
          .getByText('()'.includes(key) ? '( )' : key, { exact: true })
          .tap();
      }
    },
  };
}

function openHistory(page, t) {
  return getButton(page, t('calculator.history')).tap();
}

export const scenes = {
  empty: { link },
  typing: createScene('(1980+2480)×1.1', { sample: '1' }),
  long: createScene('−123456789×987654321÷7='),
  'many-terms': createScene('1980+'.repeat(22)),
  error: createScene('8÷0='),
  history: { link, sample: '1', prepareScene: openHistory },
  'empty-history': { link, prepareScene: openHistory },
};
