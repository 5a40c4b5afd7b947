/**
 * The app store's answer about Premium. `pending` is a payment that has not completed.
 * Only iOS reports `revoked`; on Android a refunded purchase is `notOwned`.
 */
export type Entitlement = 'owned' | 'notOwned' | 'pending' | 'revoked';

/** `unavailable`: purchases are disabled on the device, or the store does not list Premium. */
export type BillingFailure =
  'cancelled' | 'unreachable' | 'unavailable' | 'failed';

export type BillingResult = Entitlement | BillingFailure;

export type PriceResult =
  { status: 'loaded'; localizedPrice: string } | { status: BillingFailure };
