import type { Billing } from '../../src/services/billing';
import type {
  BillingFailure,
  BillingResult,
  Entitlement,
} from '../../src/types/premium';
import { createEmitter } from '../../src/utils/emitter';
import { createSystemValue, type FakeMemory } from './memory';

/** With `unresponsive`, no call ever resolves. */
type BillingFault =
  'none' | 'unresponsive' | Exclude<BillingFailure, 'cancelled'>;

type PurchaseOutcome = 'owned' | 'pending' | 'cancelled';

export interface FakeBilling extends Billing {
  setFault(fault: BillingFault): void;
  /** What the user does in the purchase sheet. The default is `owned`. */
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  /** Changes the store's record silently. The app learns of it from its next query. */
  setEntitlement(entitlement: Entitlement): void;
  /** Completes a purchase and reports it through `onGranted`. */
  grantPurchase(): void;
  /** Refunds the purchase and reports it through `onRevoked`. */
  revokePurchase(): void;
}

export function createFakeBilling(memory: FakeMemory): FakeBilling {
  const entitlement = createSystemValue<Entitlement>(
    memory,
    'entitlement',
    'notOwned',
  );
  const fault = createSystemValue<BillingFault>(memory, 'billingFault', 'none');
  const purchaseOutcome = createSystemValue<PurchaseOutcome>(
    memory,
    'purchaseOutcome',
    'owned',
  );
  const grantEmitter = createEmitter();
  const revocationEmitter = createEmitter();

  async function getFailure(): Promise<BillingFailure | undefined> {
    const currentFault = fault.getValue();
    if (currentFault === 'unresponsive') {
      return new Promise(() => {});
    }
    return currentFault === 'none' ? undefined : currentFault;
  }

  async function getPremium(): Promise<BillingResult> {
    return (await getFailure()) ?? entitlement.getValue();
  }

  function completePurchaseSheet(): PurchaseOutcome {
    const outcome = purchaseOutcome.getValue();
    if (outcome !== 'cancelled') {
      entitlement.setValue(outcome);
    }
    return outcome;
  }

  return {
    async getPrice() {
      const failure = await getFailure();
      return failure
        ? { status: failure }
        : { status: 'loaded', localizedPrice: '¥600' };
    },
    getPremium,
    purchase: async () => (await getFailure()) ?? completePurchaseSheet(),
    restore: getPremium,
    onGranted: grantEmitter.subscribe,
    onRevoked: revocationEmitter.subscribe,
    setFault: fault.setValue,
    setPurchaseOutcome: purchaseOutcome.setValue,
    setEntitlement: entitlement.setValue,
    grantPurchase() {
      entitlement.setValue('owned');
      grantEmitter.emit();
    },
    revokePurchase() {
      entitlement.setValue('revoked');
      revocationEmitter.emit();
    },
  };
}
