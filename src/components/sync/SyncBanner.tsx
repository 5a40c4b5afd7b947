import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { useCloudProvider } from '../../hooks/sync/useCloudProvider';
import type { SyncFailure } from '../../sync/engine';
import { Banner, ConfirmDialog, TopBar } from '../common';

type FailureBannerProps = { failure: SyncFailure };

type Remedy = Pick<ComponentProps<typeof Banner>, 'message' | 'action'>;

/** Reports why the last sync run failed, until one succeeds. */
export function SyncBanner(): ReactElement | null {
  const { sync } = useStores();
  const failure = useStore(sync.state, state => state.lastResult?.failure);
  // The key closes the account dialog when another failure replaces `accountChanged`.
  return failure ? <FailureBanner key={failure} failure={failure} /> : null;
}

function FailureBanner({ failure }: FailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { providerName, hasInAppSignIn, signIn } = useCloudProvider();
  const [isRetrying, setIsRetrying] = useState(false);
  const [isReviewingAccount, setIsReviewingAccount] = useState(false);

  async function handleRetry(): Promise<void> {
    setIsRetrying(true);
    await sync.requestSync();
    setIsRetrying(false);
  }

  function getRemedy(): Remedy {
    const retryAction = {
      label: t(isRetrying ? 'sync.syncing' : 'common.retry'),
      onPress: handleRetry,
    };
    switch (failure) {
      case 'signedOut':
        return hasInAppSignIn
          ? {
              message: t('sync.savedLocally'),
              action: { label: t('sync.signIn'), onPress: signIn },
            }
          : {
              message: t('sync.turnOnICloud'),
              action: { label: t('common.openSettings'), onPress: signIn },
            };
      case 'accountChanged':
        return {
          message: t('sync.paused'),
          action: {
            label: t('sync.review'),
            onPress: () => setIsReviewingAccount(true),
          },
        };
      case 'deviceStorage':
        return { message: t('sync.checkStorage'), action: retryAction };
      default:
        return { message: t('sync.savedLocally'), action: retryAction };
    }
  }

  return (
    <TopBar>
      <Banner
        icon="cloud-offline"
        title={t(`sync.failures.${failure}`, { provider: providerName })}
        {...getRemedy()}
      />
      {isReviewingAccount && (
        <ConfirmDialog
          title={t('sync.accountDialog.title')}
          message={t('sync.accountDialog.message', { provider: providerName })}
          confirmLabel={t('sync.accountDialog.confirm')}
          cancelLabel={t('sync.accountDialog.cancel')}
          onConfirm={sync.acceptAccountChange}
          onClosed={() => setIsReviewingAccount(false)}
        />
      )}
    </TopBar>
  );
}
