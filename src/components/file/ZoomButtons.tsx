import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { IconButton } from '../common';

type ZoomButtonsProps = {
  canZoomOut: boolean;
  canZoomIn: boolean;
  onZoomOut: () => void;
  onZoomIn: () => void;
};

export function ZoomButtons({
  canZoomOut,
  canZoomIn,
  onZoomOut,
  onZoomIn,
}: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="remove"
        variant="muted"
        label={t('file.zoomOut')}
        isDisabled={!canZoomOut}
        onPress={onZoomOut}
      />
      <IconButton
        icon="add"
        variant="muted"
        label={t('file.zoomIn')}
        isDisabled={!canZoomIn}
        onPress={onZoomIn}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
