import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { formatCoordinates } from '../../domain/map/coordinates';
import { buildMapsUrl } from '../../domain/map/mapsUrl';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useModal } from '../../hooks/useModal';
import { useTextActions } from '../../hooks/useTextActions';
import type { IconName } from '../../types/icon';
import type { MapNote } from '../../types/map';
import { formatDate } from '../../utils/formatting';
import { showErrorToast } from '../../utils/toast';
import {
  BottomSheet,
  Button,
  ButtonRow,
  Card,
  Icon,
  IconButton,
  Text,
  type ButtonProps,
} from '../common';

type MapNoteSheetProps = {
  mapNote: MapNote;
  onEdit: () => void;
  /** Undefined when there is no map. */
  onMove: (() => void) | undefined;
  onClosed: () => void;
};

export function MapNoteSheet({
  mapNote,
  onEdit,
  onMove,
  onClosed,
}: MapNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { device, linking } = useServices();
  const modal = useModal(onClosed);
  const { copyText } = useTextActions();
  const deleteWithUndo = useDeleteWithUndo(useStores().collections.mapNotes);
  const coordinatesText = formatCoordinates(mapNote);

  async function openInMaps(): Promise<void> {
    if (!(await linking.openUrl(buildMapsUrl(mapNote, device.platform)))) {
      showErrorToast(t('map.noMapsApp'));
    }
  }

  function createButton(
    icon: IconName,
    label: string,
    action: () => void,
  ): ButtonProps {
    return {
      variant: 'muted',
      icon,
      label,
      onPress: () => modal.closeModalThen(action),
    };
  }

  const buttons = compact([
    createButton('create-outline', t('common.edit'), onEdit),
    onMove && createButton('move', t('map.move'), onMove),
    createButton('trash-outline', t('common.delete'), () =>
      deleteWithUndo(mapNote),
    ),
  ]);

  return (
    <BottomSheet
      modal={modal}
      title={mapNote.title}
      footer={
        <>
          <Button icon="map" label={t('map.openInMaps')} onPress={openInMaps} />
          <ButtonRow buttons={buttons} />
        </>
      }
    >
      {mapNote.note !== '' && (
        <Text selectable style={styles.note}>
          {mapNote.note}
        </Text>
      )}
      <Card variant="inset" style={styles.details}>
        <Icon name={TOOLS.map.icon} accent={TOOLS.map.accent} />
        <View style={styles.texts}>
          <Text isTabular variant="label" weight="semibold">
            {coordinatesText}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('map.updated', {
              date: formatDate(mapNote.updatedAt, 'fullDate'),
            })}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          label={t('map.copyCoordinates')}
          onPress={() => copyText(coordinatesText)}
        />
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  note: { lineHeight: 23 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: 14,
  },
  texts: { flex: 1, gap: 2 },
});
