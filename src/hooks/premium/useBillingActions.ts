import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import type { BillingResult } from '../../types/premium';
import { showErrorToast, showToast } from '../../utils/toast';
import { useExclusiveTask } from '../useExclusiveTask';
import { useAppStoreName } from './useAppStoreName';

type BillingAction = 'purchasePremium' | 'restorePurchase';

type BillingActions = Record<BillingAction, () => void> & {
  runningAction: BillingAction | undefined;
};

/** Purchase and restore, one at a time, each with a toast for its result. */
export function useBillingActions(): BillingActions {
  const { t } = useTranslation();
  const { premium } = useStores();
  const appStoreName = useAppStoreName();
  const { runningTask, runTask } = useExclusiveTask<BillingAction>();

  function showResult(action: BillingAction, result: BillingResult): void {
    // The store's sheet has confirmed a purchase, and the unlocked screen replaces the upsell.
    if (action === 'purchasePremium' && result === 'owned') {
      return;
    }
    const message = t(`premium.results.${result}`, { store: appStoreName });
    if (result === 'owned' || result === 'pending' || result === 'cancelled') {
      showToast(message);
    } else {
      showErrorToast(message);
    }
  }

  function runAction(action: BillingAction): Promise<void> {
    return runTask(action, async () =>
      showResult(action, await premium[action]()),
    );
  }

  return {
    runningAction: runningTask,
    purchasePremium: () => runAction('purchasePremium'),
    restorePurchase: () => runAction('restorePurchase'),
  };
}
