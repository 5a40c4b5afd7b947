import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { TOOLS } from '../../constants/tools';
import { formatElapsed } from '../../domain/timer/format';
import { useActivitySummary } from '../../hooks/timer/useActivitySummary';
import { StatCell } from '../common';
import { ActivitySheet } from './ActivitySheet';
import { ActivityTime } from './ActivityTime';

export function TimerSummaryCell(): ReactElement {
  const navigation = useNavigation();
  const { activities, primaryActivity, label } = useActivitySummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress(): void {
    if (primaryActivity) {
      setIsSheetOpen(true);
    } else {
      navigation.navigate('Timer');
    }
  }

  return (
    <>
      <StatCell
        value={
          primaryActivity ? (
            <ActivityTime activity={primaryActivity} />
          ) : (
            formatElapsed(0)
          )
        }
        label={label}
        accent={primaryActivity?.accent ?? TOOLS.timer.accent}
        onPress={handlePress}
      />
      {isSheetOpen && (
        <ActivitySheet
          activities={activities}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
