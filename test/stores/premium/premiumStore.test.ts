import { loadStores } from '../../support/stores';
import { installFakeTimers } from '../../support/time';

let services;
let stores;

beforeEach(async () => {
  installFakeTimers();
  ({ services, stores } = await loadStores());
});

afterEach(() => stores.startup.stopApp());

async function launchApp() {
  await stores.startup.startApp();
  await jest.advanceTimersByTimeAsync(0);
}

async function enterForeground() {
  services.lifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(0);
}

function isPremium() {
  return stores.settings.getState().premium;
}

test('launch does not wait for an unresponsive store', async () => {
  services.billing.setFault('unresponsive');
  await launchApp();
  expect(stores.startup.state.getState().status).toBe('ready');
});

test('launch grants a purchase that the account already owns', async () => {
  services.billing.setEntitlement('owned');
  await launchApp();
  expect(isPremium()).toBe(true);
});

test('a user who never had premium gets no refund notice', async () => {
  await launchApp();
  expect(stores.settings.getState().hasRefundNotice).toBeUndefined();
});

test.each(['owned', 'notOwned'])(
  'every foreground queries an entitlement that is %s',
  async entitlement => {
    services.billing.setEntitlement(entitlement);
    await launchApp();
    const getPremium = jest.spyOn(services.billing, 'getPremium');
    await enterForeground();
    await enterForeground();
    expect(getPremium).toHaveBeenCalledTimes(2);
  },
);

test('a query that started before a purchase does not revoke it', async () => {
  await launchApp();
  let resolveQuery;
  jest.spyOn(services.billing, 'getPremium').mockReturnValue(
    new Promise(resolve => {
      resolveQuery = resolve;
    }),
  );
  await enterForeground();
  await stores.premium.purchasePremium();
  resolveQuery('notOwned');
  await jest.advanceTimersByTimeAsync(0);
  expect(isPremium()).toBe(true);
});

test.each([
  ['android', false],
  ['ios', true],
])(
  'on %s, notOwned after a pending purchase leaves isPaymentPending %s',
  async (platform, expected) => {
    services.device.platform = platform;
    services.billing.setPurchaseOutcome('pending');
    await launchApp();
    await stores.premium.purchasePremium();
    services.billing.setEntitlement('notOwned');
    await enterForeground();
    expect(stores.premium.state.getState().isPaymentPending).toBe(expected);
  },
);

describe('with premium from an earlier launch', () => {
  beforeEach(() => {
    services.billing.setEntitlement('owned');
    stores.settings.updateState({ premium: true, syncEnabled: true });
  });

  test.each([
    ['android', 'notOwned', false],
    ['ios', 'notOwned', true],
    ['ios', 'revoked', false],
  ])('on %s, %s leaves premium %s', async (platform, entitlement, expected) => {
    services.device.platform = platform;
    services.billing.setEntitlement(entitlement);
    await launchApp();
    expect(isPremium()).toBe(expected);
  });

  test.each(['unreachable', 'unavailable', 'failed', 'unresponsive'])(
    'the fault %s keeps premium',
    async fault => {
      services.billing.setFault(fault);
      await launchApp();
      expect(isPremium()).toBe(true);
    },
  );

  test('an unchanged entitlement does not write the settings', async () => {
    stores.settings.updateState({ syncEnabled: false });
    const updateState = jest.spyOn(stores.settings, 'updateState');
    await launchApp();
    expect(updateState).not.toHaveBeenCalled();
  });

  test('a refund turns sync off', async () => {
    await launchApp();
    services.billing.revokePurchase();
    expect(stores.settings.getState().syncEnabled).toBe(false);
  });

  test('a refund keeps the records', async () => {
    const { memos } = stores.collections;
    memos.createRecord({ title: 'Agenda', body: '', createdAt: 0 });
    await launchApp();
    services.billing.revokePurchase();
    expect(memos.getRecords()).toMatchObject([{ title: 'Agenda' }]);
  });

  test('buying again clears the refund notice', async () => {
    await launchApp();
    services.billing.revokePurchase();
    await stores.premium.purchasePremium();
    expect(stores.settings.getState().hasRefundNotice).toBe(false);
  });
});
