import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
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
  const { runningTask, runTask } = useExclusiveTask<'locate'>();

  async function locateDevice(): Promise<void> {
    if ((await requestPermission()) === 'denied') {
      showErrorToast(t('map.locationDenied'), {
        label: t('common.openSettings'),
        onPress: permissions.openSettings,
      });
      return;
    }
    const position = await location.getPosition();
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
      isDisabled={runningTask === 'locate'}
      onPress={() => runTask('locate', locateDevice)}
    />
  );
}
