import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { EpochDay, PeriodResult } from '../../../domain/checklist';
import { Touchable } from '../../common';
import { formatPeriodLabel } from '../formatting';

type PeriodButtonProps = {
  result: PeriodResult;
  onSelectDay: (day: EpochDay) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A period from before the first item has nothing to correct, so it is not a control. */
export function PeriodButton({
  result,
  onSelectDay,
  ...viewProps
}: PeriodButtonProps): ReactElement {
  if (result.status === 'empty') {
    return <View aria-hidden {...viewProps} />;
  }
  return (
    <Touchable
      aria-label={formatPeriodLabel(result)}
      onPress={() => onSelectDay(result.startDay)}
      {...viewProps}
    />
  );
}
