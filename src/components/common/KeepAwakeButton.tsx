import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useTransientToggle } from '../../hooks/useTransientToggle';
import { IconButton } from './IconButton';

export function KeepAwakeButton(): ReactElement {
  const { t } = useTranslation();
  const [isOn, toggleValue] = useTransientToggle();
  useKeepAwake(isOn);
  return (
    <IconButton
      icon={isOn ? 'eye' : 'eye-outline'}
      variant="surface"
      label={t('common.keepAwake')}
      isChecked={isOn}
      onPress={toggleValue}
    />
  );
}
