import { configureFake, getButton } from '../support/phone';

async function openUpsell(page, t) {
  await page.getByText(t('premium.unlock')).tap();
  await page.getByText(t('premium.headline')).waitFor();
}

function createFaultScene(fault) {
  return {
    link: '/settings',
    async prepareScene(page, t) {
      await configureFake(page, 'billing', 'setFault', fault);
      await openUpsell(page, t);
    },
  };
}

function createPurchaseScene(outcome) {
  return {
    link: '/settings',
    async prepareScene(page, t) {
      await configureFake(page, 'billing', 'setPurchaseOutcome', outcome);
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
      await configureFake(page, 'billing', 'grantPurchase');
      await configureFake(page, 'billing', 'revokePurchase');
      await page.getByRole('alert').waitFor();
    },
  },
  'menu-editor': {
    link: '/settings',
    async prepareScene(page, t) {
      await configureFake(page, 'billing', 'grantPurchase');
      await page.getByText(t('premium.menuEditor.title')).tap();
      await page.getByRole('switch', { name: t('tools.timer') }).tap();
    },
  },
};
