import type { Billing } from '../services/billing';
import type {
  BillingFailure,
  BillingResult,
  Entitlement,
  PriceResult,
} from '../types/premium';
import type { Unsubscribe } from '../utils/emitter';
import { getErrorCode } from './errors';
import NativeBilling from './specs/NativeBilling';

const PRODUCT_ID = 'app.fudebako.premium';

export function createNativeBilling(): Billing {
  return {
    getPrice,
    getPremium,
    purchase: () => NativeBilling.purchase(PRODUCT_ID).catch(getFailure),
    restore: () => NativeBilling.restore(PRODUCT_ID).catch(getFailure),
    onGranted: listener => subscribeToEntitlement('owned', listener),
    onRevoked: listener => subscribeToEntitlement('revoked', listener),
  };
}

async function getPrice(): Promise<PriceResult> {
  try {
    const localizedPrice = await NativeBilling.getLocalizedPrice(PRODUCT_ID);
    return { status: 'loaded', localizedPrice };
  } catch (error) {
    return { status: getFailure(error) };
  }
}

function getPremium(): Promise<BillingResult> {
  return NativeBilling.getEntitlement(PRODUCT_ID).catch(getFailure);
}

/** The native event has no payload, so each one is followed by a query. */
function subscribeToEntitlement(
  expectedEntitlement: Entitlement,
  listener: () => void,
): Unsubscribe {
  const subscription = NativeBilling.onEntitlementChange(async () => {
    if ((await getPremium()) === expectedEntitlement) {
      listener();
    }
  });
  return () => subscription.remove();
}

function getFailure(error: unknown): BillingFailure {
  const code = getErrorCode(error);
  return code === 'cancelled' ||
    code === 'unreachable' ||
    code === 'unavailable'
    ? code
    : 'failed';
}
