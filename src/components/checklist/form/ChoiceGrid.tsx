import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { Text, Touchable } from '../../common';

export type ChoiceProps = {
  choices: readonly number[];
  value: number;
  formatChoice: (choice: number) => string;
  onChange: (value: number) => void;
};

type ChoiceGridProps = ChoiceProps & {
  label: string;
  /** Chosen so that the sheet fits a phone in landscape without scrolling. */
  landscapeColumnCount: number;
};

/** The most 44-point targets that fit a 320-point screen. */
const PORTRAIT_COLUMN_COUNT = 6;

export function ChoiceGrid({
  label,
  landscapeColumnCount,
  choices,
  value,
  formatChoice,
  onChange,
}: ChoiceGridProps): ReactElement {
  const styles = useStyles();
  const columnCount = useIsLandscape()
    ? landscapeColumnCount
    : PORTRAIT_COLUMN_COUNT;

  function renderChoice(choice: number): ReactElement {
    const isSelected = choice === value;
    return (
      <Touchable
        key={choice}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(choice)}
        style={styles.target}
      >
        <View style={[styles.choice, isSelected && styles.selectedChoice]}>
          <Text
            weight={isSelected ? 'bold' : 'medium'}
            color={isSelected ? 'onPrimary' : 'text'}
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatChoice(choice)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {chunk(choices, columnCount).map(rowChoices => (
        <View key={rowChoices[0]} style={styles.row}>
          {rowChoices.map(renderChoice)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { marginHorizontal: -2 },
  row: { flexDirection: 'row' },
  target: { flex: 1, height: MIN_TOUCH_SIZE, padding: 2 },
  choice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.background,
  },
  selectedChoice: { backgroundColor: colors.primary },
}));
