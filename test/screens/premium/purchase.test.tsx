import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  doubleTapButton,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/app';

async function renderUpsell({
  fault = 'none',
  purchaseOutcome = 'owned',
} = {}) {
  const { services } = await renderApp({ link: '/settings' });
  services.billing.setFault(fault);
  services.billing.setPurchaseOutcome(purchaseOutcome);
  await pressButton('Unlock Premium');
  return services.billing;
}

async function renderRefundedApp() {
  const app = await renderApp();
  await applyChange(app.services.billing.grantPurchase);
  await applyChange(app.services.billing.revokePurchase);
  return app;
}

test('a purchase replaces the upsell with the Sync switch', async () => {
  await renderUpsell();
  await pressButton('Unlock for ¥600');
  expect(screen.getByRole('switch', { name: 'Sync' })).toBeOnTheScreen();
});

test('a double tap opens one purchase sheet', async () => {
  const purchase = jest.spyOn(await renderUpsell(), 'purchase');
  await doubleTapButton('Unlock for ¥600');
  expect(purchase).toHaveBeenCalledTimes(1);
});

describe.each([
  ['cancelled', 'Cancelled. You have not been charged.'],
  ['pending', 'Payment pending.'],
])('a %s purchase', (purchaseOutcome, expectedText) => {
  beforeEach(async () => {
    await renderUpsell({ purchaseOutcome });
    await pressButton('Unlock for ¥600');
  });

  test(`shows "${expectedText}"`, () => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('leaves the purchase button enabled', () => {
    expect(screen.getByLabelText('Unlock for ¥600')).toBeEnabled();
  });
});

test.each([
  ['unreachable', /^Could not reach Google Play/],
  ['unavailable', /^Premium cannot be bought/],
  ['failed', /^Something went wrong with Google Play/],
])(
  'a purchase that ends as %s names the cause',
  async (fault, expectedText) => {
    const billing = await renderUpsell();
    billing.setFault(fault);
    await pressButton('Unlock for ¥600');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a pending payment unlocks premium when it completes', async () => {
  const billing = await renderUpsell({ purchaseOutcome: 'pending' });
  await pressButton('Unlock for ¥600');
  await applyChange(billing.grantPurchase);
  expect(screen.getByText('Premium is yours')).toBeOnTheScreen();
});

test('the price request times out after 10 s', async () => {
  await renderUpsell({ fault: 'unresponsive' });
  await advanceClock(10_000);
  expect(screen.getByText(/^Could not reach Google Play/)).toBeOnTheScreen();
});

test('Try again loads the price once the store is reachable', async () => {
  const billing = await renderUpsell({ fault: 'unreachable' });
  billing.setFault('none');
  await pressButton('Try again');
  expect(screen.getByText('Unlock for ¥600')).toBeOnTheScreen();
});

test('Restore on the upsell unlocks an earlier purchase', async () => {
  const billing = await renderUpsell();
  billing.setEntitlement('owned');
  await pressButton('Restore');
  expect(screen.getByText('Premium is yours')).toBeOnTheScreen();
});

test.each([
  ['owned', /^Your purchase is restored/],
  ['notOwned', /^Nothing to restore/],
  ['revoked', /^This purchase was refunded/],
])(
  'Restore in Settings reports the entitlement %s',
  async (entitlement, expectedText) => {
    const { services } = await renderApp({ link: '/settings' });
    services.billing.setEntitlement(entitlement);
    await pressButton('Restore purchase');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('the refund banner survives a restart', async () => {
  await restartApp(await renderRefundedApp());
  expect(screen.getByText('Premium has ended.')).toBeOnTheScreen();
});

test('a closed refund banner does not return', async () => {
  const app = await renderRefundedApp();
  await pressButton('Close');
  await restartApp(app);
  expect(screen.queryByText('Premium has ended.')).toBeNull();
});
