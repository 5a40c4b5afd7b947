import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { Button, Card, Text } from '../common';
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
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  usePreventRemove(true, onCancel);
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
      <View
        style={[styles.buttons, { marginBottom: bottom + ATTRIBUTION_HEIGHT }]}
      >
        <Button
          variant="surface"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ cardShadow }) => ({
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
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '92%',
    maxWidth: 400,
  },
  button: { flex: 1, boxShadow: cardShadow },
}));
