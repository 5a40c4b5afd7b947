import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';

export function useAppStoreName(): string {
  const { t } = useTranslation();
  return t(`premium.storeNames.${useServices().device.platform}`);
}
