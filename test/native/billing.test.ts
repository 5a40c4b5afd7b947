import { createNativeBilling } from '../../src/native/billing';
import NativeBilling from '../../src/native/specs/NativeBilling';

jest.mock('../../src/native/specs/NativeBilling', () => ({
  getLocalizedPrice: jest.fn(),
  getEntitlement: jest.fn(),
  purchase: jest.fn(),
  restore: jest.fn(),
  onEntitlementChange: jest.fn(),
}));

const billing = createNativeBilling();

beforeEach(() => jest.resetAllMocks());

test('getPrice returns the price as the store formats it', async () => {
  NativeBilling.getLocalizedPrice.mockResolvedValue('4,99 €');
  expect(await billing.getPrice()).toEqual({
    status: 'loaded',
    localizedPrice: '4,99 €',
  });
});

test('getPrice returns a rejection as its status', async () => {
  NativeBilling.getLocalizedPrice.mockRejectedValue({ code: 'unavailable' });
  expect(await billing.getPrice()).toEqual({ status: 'unavailable' });
});

describe.each([
  ['getPremium', NativeBilling.getEntitlement],
  ['purchase', NativeBilling.purchase],
  ['restore', NativeBilling.restore],
])('%s', (methodName, nativeMethod) => {
  test('passes the product id', async () => {
    nativeMethod.mockResolvedValue('owned');
    await billing[methodName]();
    expect(nativeMethod).toHaveBeenCalledWith('app.fudebako.premium');
  });

  test('returns the result of the module', async () => {
    nativeMethod.mockResolvedValue('pending');
    expect(await billing[methodName]()).toBe('pending');
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['unreachable', 'unreachable'],
    ['unavailable', 'unavailable'],
    [undefined, 'failed'],
  ])('translates rejection code %s to %s', async (code, expectedResult) => {
    nativeMethod.mockRejectedValue({ code });
    expect(await billing[methodName]()).toBe(expectedResult);
  });
});

test.each([
  ['onGranted', 1, 'owned'],
  ['onGranted', 0, 'pending'],
  ['onRevoked', 1, 'revoked'],
  ['onRevoked', 0, 'notOwned'],
])(
  '%s fires %i times when the entitlement becomes %s',
  async (eventName, expectedCount, entitlement) => {
    const listener = jest.fn();
    NativeBilling.getEntitlement.mockResolvedValue(entitlement);
    billing[eventName](listener);
    const [emitNativeEvent] = NativeBilling.onEntitlementChange.mock.lastCall;
    await emitNativeEvent();
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

test('unsubscribing removes the native subscription', () => {
  const remove = jest.fn();
  NativeBilling.onEntitlementChange.mockReturnValue({ remove });
  const unsubscribe = billing.onRevoked(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
