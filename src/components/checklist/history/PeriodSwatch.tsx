import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../../../context/ThemeContext';
import { getProgressRatio, type PeriodResult } from '../../../domain/checklist';
import { applyOpacity } from '../../../utils/color';
import { Icon } from '../../common';
import { ACCENT } from '../accent';

type PeriodSwatchProps = {
  result: Pick<PeriodResult, 'status' | 'doneCount' | 'itemCount'>;
  isCurrent?: boolean;
  style: StyleProp<ViewStyle>;
};

/** One cell of the heat map. A partial result stays clearly paler than a complete one. */
export function PeriodSwatch({
  result,
  isCurrent,
  style,
}: PeriodSwatchProps): ReactElement {
  const styles = useStyles();
  const { status, doneCount } = result;
  const isPartial = doneCount > 0 && (status === 'open' || status === 'missed');
  const partialStyle = isPartial && {
    backgroundColor: applyOpacity(
      ACCENT,
      0.15 + 0.45 * getProgressRatio(result),
    ),
  };
  return (
    <View
      style={[
        styles.swatch,
        styles[status],
        partialStyle,
        isCurrent && styles.current,
        style,
      ]}
    >
      {status === 'skipped' && <Icon name="moon" size={10} color="textMuted" />}
      {status === 'inactive' && (
        <Icon name="remove" size={10} color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  swatch: { alignItems: 'center', justifyContent: 'center' },
  complete: { backgroundColor: ACCENT },
  open: { backgroundColor: colors.surfaceMuted },
  missed: { backgroundColor: colors.border },
  empty: { backgroundColor: applyOpacity(colors.surfaceMuted, 0.45) },
  skipped: { borderWidth: 1, borderColor: colors.border },
  inactive: { borderWidth: 1, borderColor: colors.border },
  current: { borderWidth: 2, borderColor: colors.text },
}));
