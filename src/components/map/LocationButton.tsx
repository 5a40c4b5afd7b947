import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';
import type { Coordinates } from '../../types/map';
import { showErrorToast } from '../../utils/toast';
import { IconButton } from '../common';

type LocationButtonProps = { onLocate: (coordinates: Coordinates) => void };

export function LocationButton({
  onLocate,
}: LocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const { location, permissions } = useServices();
  const { requestPermission } = usePermission('location');
  const [isLocating, setIsLocating] = useState(false);

  async function handlePress(): Promise<void> {
    const status = await requestPermission();
    if (status === 'denied' || status === 'undetermined') {
      showErrorToast(t('map.locationDenied'), {
        label: t('common.openSettings'),
        onPress: permissions.openSettings,
      });
      return;
    }
    setIsLocating(true);
    const position = await location.getPosition();
    setIsLocating(false);
    if (position) {
      onLocate({ lat: position.latitude, lon: position.longitude });
    } else {
      showErrorToast(t('map.locationFailed'));
    }
  }

  return (
    <IconButton
      icon="navigate-outline"
      variant="surface"
      label={t('map.myLocation')}
      isDisabled={isLocating}
      onPress={handlePress}
    />
  );
}
