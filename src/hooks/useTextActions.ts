import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../utils/toast';

type TextActions = {
  copyText: (text: string) => void;
  /** On iOS it resolves when the share sheet closes. It never rejects. */
  shareText: (text: string) => Promise<void>;
};

/** Copy and share, each with its toast. */
export function useTextActions(): TextActions {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  return useMemo(
    () => ({
      copyText(text) {
        clipboard.setText(text);
        showToast(t('common.copied'));
      },
      shareText(text) {
        return sharing
          .shareText(text)
          .catch(() => showErrorToast(t('common.shareFailed')));
      },
    }),
    [clipboard, sharing, t],
  );
}
