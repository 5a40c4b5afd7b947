import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import {
  getInitialViewport,
  getWholePageViewport,
  type Viewport,
} from '../../../domain/drawing/viewport';
import type { Size } from '../../../hooks/useLayoutSize';
import { IconButton } from '../../common';

type FitButtonProps = {
  size: Size;
  scale: number;
  onChange: (viewport: Viewport) => void;
};

/** Zooms out to the whole page, and in landscape back in to its width, without a pinch. */
export function FitButton({
  size,
  scale,
  onChange,
}: FitButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const wholePage = getWholePageViewport(size);
  const isZoomedIn = scale > wholePage.scale;
  const target = isZoomedIn ? wholePage : getInitialViewport(size);
  if (target.scale === scale) {
    return null;
  }
  return (
    <View style={styles.container}>
      <IconButton
        variant="muted"
        icon={isZoomedIn ? 'contract-outline' : 'expand-outline'}
        label={t(isZoomedIn ? 'drawing.fitPage' : 'drawing.fitWidth')}
        onPress={() => onChange(target)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
