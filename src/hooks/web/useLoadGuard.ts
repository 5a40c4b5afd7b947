import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getLoadPolicy } from '../../domain/web/loadPolicy';
import type { LoadRequest } from '../../types/web';
import { showErrorToast, showToast } from '../../utils/toast';
import { useOpenInOtherApp } from './useOpenInOtherApp';

/** Later requests get a toast, so that a page cannot trap the user behind dialogs. */
const MAX_UNCONFIRMED_REQUESTS = 3;

type LoadGuard = {
  shouldLoad: (request: LoadRequest) => boolean;
  openConfirmedUrl: (url: string) => void;
};

/** Applies the load policy, and calls `requestConfirmation` for a URL that belongs to another app. */
export function useLoadGuard(
  requestConfirmation: (url: string) => void,
): LoadGuard {
  const { t } = useTranslation();
  const openInOtherApp = useOpenInOtherApp();
  const unconfirmedCountRef = useRef(0);

  function handleOtherAppRequest(url: string): void {
    unconfirmedCountRef.current += 1;
    if (unconfirmedCountRef.current <= MAX_UNCONFIRMED_REQUESTS) {
      requestConfirmation(url);
    } else {
      showToast(t('web.otherApp.repeated'), {
        label: t('web.otherApp.review'),
        onPress: () => requestConfirmation(url),
      });
    }
  }

  return {
    shouldLoad(request) {
      const policy = getLoadPolicy(request);
      if (policy === 'confirm') {
        handleOtherAppRequest(request.url);
      } else if (policy === 'refuse') {
        showErrorToast(t('web.linkRefused'));
      }
      return policy === 'load';
    },
    openConfirmedUrl(url) {
      unconfirmedCountRef.current = 0;
      void openInOtherApp(url);
    },
  };
}
