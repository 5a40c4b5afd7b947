import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../constants/theme';
import { useSystemBack } from '../../hooks/useSystemBack';
import { ButtonRow, Card, Text } from '../common';
import { MapPin, PIN_SIZE } from './MapPin';

type PlacementOverlayProps = {
  confirmLabel: string;
  onConfirm: () => void;
  /** Also called for going back. */
  onCancel: () => void;
};

/** The map provider's logo at the bottom edge must stay visible. */
const ATTRIBUTION_HEIGHT = 32;

/** A pin whose tip is fixed at the centre of the map, which moves under it. */
export function PlacementOverlay({
  confirmLabel,
  onConfirm,
  onCancel,
}: PlacementOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  useSystemBack(true, onCancel);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.pin}>
        <MapPin isSelected />
      </View>
      <Card style={styles.hint}>
        <Text
          role="alert"
          variant="label"
          weight="medium"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('map.placementHint')}
        </Text>
      </Card>
      <Card
        style={[styles.buttons, { marginBottom: bottom + ATTRIBUTION_HEIGHT }]}
      >
        <ButtonRow
          buttons={[
            { variant: 'muted', label: t('common.cancel'), onPress: onCancel },
            { label: confirmLabel, onPress: onConfirm },
          ]}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  pin: {
    position: 'absolute',
    bottom: '50%',
    left: '50%',
    marginLeft: -PIN_SIZE / 2,
    pointerEvents: 'none',
  },
  hint: {
    alignSelf: 'flex-start',
    margin: spacing.md,
    marginRight: MIN_TOUCH_SIZE + spacing.xl,
    paddingVertical: 13,
  },
  buttons: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 400,
    padding: spacing.sm,
    borderRadius: radii.bottomSheet,
  },
});
