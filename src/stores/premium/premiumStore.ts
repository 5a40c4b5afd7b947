import { createStore, type StoreApi } from 'zustand/vanilla';
import { isConfirmedUnowned } from '../../domain/premium/entitlement';
import { subscribeToForeground } from '../../services/lifecycle';
import type { BillingResult } from '../../types/premium';
import { combineUnsubscribes } from '../../utils/emitter';
import type { StoreContext } from '../context';

type PremiumState = { isPaymentPending: boolean };

/** Keeps `settings.premium` equal to the app store's last conclusive answer. */
export interface PremiumStore {
  state: StoreApi<PremiumState>;
  purchasePremium(): Promise<BillingResult>;
  restorePurchase(): Promise<BillingResult>;
  dismissRefundNotice(): void;
}

export function createPremiumStore({
  services: { billing, device, lifecycle },
  settings,
  addStartupTask,
}: StoreContext): PremiumStore {
  const state = createStore<PremiumState>(() => ({ isPaymentPending: false }));
  let grantCount = 0;

  function grantPremium(): void {
    grantCount += 1;
    state.setState({ isPaymentPending: false });
    if (!settings.getState().premium) {
      settings.updateState({ premium: true, hasRefundNotice: false });
    }
  }

  function revokePremium(): void {
    state.setState({ isPaymentPending: false });
    if (settings.getState().premium) {
      settings.updateState({
        premium: false,
        syncEnabled: false,
        hasRefundNotice: true,
      });
    }
  }

  async function runRequest(
    sendRequest: () => Promise<BillingResult>,
  ): Promise<BillingResult> {
    const initialGrantCount = grantCount;
    const result = await sendRequest();
    // Closing the purchase sheet starts a foreground query, whose `notOwned` can
    // arrive after the purchase has been granted.
    if (grantCount === initialGrantCount) {
      applyResult(result);
    }
    return result;
  }

  function applyResult(result: BillingResult): void {
    if (result === 'owned') {
      grantPremium();
    } else if (result === 'pending') {
      state.setState({ isPaymentPending: true });
    } else if (isConfirmedUnowned(result, device.platform)) {
      revokePremium();
    }
  }

  /** Runs with or without premium: Google Play refunds a purchase that no query acknowledges in 3 days. */
  function refreshEntitlement(): void {
    void runRequest(billing.getPremium);
  }

  addStartupTask(() => {
    refreshEntitlement();
    return combineUnsubscribes(
      subscribeToForeground(lifecycle, refreshEntitlement),
      billing.onGranted(grantPremium),
      billing.onRevoked(revokePremium),
    );
  });

  return {
    state,
    purchasePremium: () => runRequest(billing.purchase),
    restorePurchase: () => runRequest(billing.restore),
    dismissRefundNotice: () => settings.updateState({ hasRefundNotice: false }),
  };
}
