import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import type { BillingResult } from '../../types/premium';
import { showErrorToast, showToast } from '../../utils/toast';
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
  const [runningAction, setRunningAction] = useState<BillingAction>();
  // A second tap can arrive before `runningAction` has rendered.
  const isRunningRef = useRef(false);

  function showResult(action: BillingAction, result: BillingResult): void {
    const message = t(`premium.results.${result}`, { store: appStoreName });
    if (result === 'owned') {
      showToast(action === 'restorePurchase' ? t('premium.restored') : message);
    } else if (result === 'pending' || result === 'cancelled') {
      showToast(message);
    } else {
      showErrorToast(message);
    }
  }

  async function runAction(action: BillingAction): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningAction(action);
    showResult(action, await premium[action]());
    isRunningRef.current = false;
    setRunningAction(undefined);
  }

  return {
    runningAction,
    purchasePremium: () => runAction('purchasePremium'),
    restorePurchase: () => runAction('restorePurchase'),
  };
}
