import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { useTransientToggle } from '../../hooks/useTransientToggle';
import { IconButton } from '../common';

export function DimButton(): ReactElement {
  const { t } = useTranslation();
  const { display } = useStores();
  const [isOn, toggleValue] = useTransientToggle();

  useEffect(() => {
    if (!isOn) {
      return undefined;
    }
    display.setDimmed(true);
    return () => display.setDimmed(false);
  }, [display, isOn]);

  return (
    <IconButton
      icon={isOn ? 'moon' : 'moon-outline'}
      variant="surface"
      label={t('desk.dim')}
      isChecked={isOn}
      onPress={toggleValue}
    />
  );
}
