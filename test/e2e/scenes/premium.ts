import { getButton } from '../support/phone';

function callBilling(page, methodName, argument) {
  return page.evaluate(
    ([name, value]) => {
      window.preview.services.billing[name](value);
    },
    [methodName, argument],
  );
}

async function openUpsell(page, t) {
  await page.getByText(t('premium.unlock')).tap();
  await page.getByText(t('premium.headline')).waitFor();
}

function createFaultScene(fault) {
  return {
    link: '/settings',
    async prepareScene(page, t) {
      await callBilling(page, 'setFault', fault);
      await openUpsell(page, t);
    },
  };
}

function createPurchaseScene(outcome) {
  return {
    link: '/settings',
    async prepareScene(page, t) {
      await callBilling(page, 'setPurchaseOutcome', outcome);
      await openUpsell(page, t);
      await getButton(page, t('premium.unlockFor', { price: '¥600' })).tap();
    },
  };
}

export const scenes = {
  upsell: { link: '/settings', prepareScene: openUpsell },
  loading: createFaultScene('unresponsive'),
  unreachable: createFaultScene('unreachable'),
  pending: createPurchaseScene('pending'),
  owned: createPurchaseScene('owned'),
  refunded: {
    link: '/settings',
    async prepareScene(page) {
      await callBilling(page, 'grantPurchase');
      await callBilling(page, 'revokePurchase');
      await page.getByRole('alert').waitFor();
    },
  },
  'menu-editor': {
    link: '/settings',
    async prepareScene(page, t) {
      await callBilling(page, 'grantPurchase');
      await page.getByText(t('premium.menuEditor.title')).tap();
      await page.getByRole('switch', { name: t('tools.timer') }).tap();
    },
  },
};
