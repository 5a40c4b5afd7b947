import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { IconButton, Text, Touchable } from '../common';
import { GoToPageSheet } from './GoToPageSheet';

type PageControlsProps = {
  pageNumber: number;
  pageCount: number;
  onSelectPage: (pageNumber: number) => void;
};

export function PageControls({
  pageNumber,
  pageCount,
  onSelectPage,
}: PageControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-up"
        label={t('file.pages.previous')}
        isDisabled={pageNumber <= 1}
        onPress={() => onSelectPage(pageNumber - 1)}
      />
      <Touchable
        aria-label={t('file.pages.position', { pageNumber, pageCount })}
        accessibilityHint={t('file.pages.goTo')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.position}
      >
        <Text
          isTabular
          variant="label"
          weight="semibold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >{`${pageNumber} / ${pageCount}`}</Text>
      </Touchable>
      <IconButton
        icon="chevron-down"
        label={t('file.pages.next')}
        isDisabled={pageNumber >= pageCount}
        onPress={() => onSelectPage(pageNumber + 1)}
      />
      {isSheetOpen && (
        <GoToPageSheet
          pageCount={pageCount}
          onSelectPage={onSelectPage}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  controls: { flexDirection: 'row', flexShrink: 1 },
  position: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
