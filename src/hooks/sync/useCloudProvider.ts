import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { showErrorToast } from '../../utils/toast';
import { useExclusiveTask } from '../useExclusiveTask';

type CloudProvider = {
  providerName: string;
  /** False for iCloud, where the user signs in through the system's Settings. */
  hasInAppSignIn: boolean;
  signIn: () => void;
};

export function useCloudProvider(): CloudProvider {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { provider } = useServices().cloudStore;
  const { runTask } = useExclusiveTask();
  return {
    providerName: t(`sync.providers.${provider}`),
    hasInAppSignIn: provider === 'googleDrive',
    signIn: () =>
      runTask('signIn', () =>
        sync.signIn().catch(() => showErrorToast(t('sync.signInFailed'))),
      ),
  };
}
