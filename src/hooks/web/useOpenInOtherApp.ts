import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../utils/toast';

export function useOpenInOtherApp(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { linking } = useServices();
  return async url => {
    if (!(await linking.openUrl(url))) {
      showErrorToast(t('web.otherApp.missing'));
    }
  };
}
