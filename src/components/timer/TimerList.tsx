import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import {
  createTimerActivity,
  getPrimaryActivity,
  type CountdownActivity,
} from '../../domain/timer/activities';
import { listDueAlerts } from '../../domain/timer/alerts';
import { useStatusText } from '../../hooks/timer/useStatusText';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Timer } from '../../types/timer';
import { AddButton, Button } from '../common';
import { ActivityRow } from './ActivityRow';
import { CountdownReadout } from './CountdownReadout';
import type { DigitBounds } from './Digits';
import { DueAlerts } from './DueAlerts';
import { LandscapePanes } from './LandscapePanes';

type TimerListProps = {
  timers: Timer[];
  onAdd: () => void;
  onShowActions: (timer: Timer) => void;
};

type TimerReadoutProps = DigitBounds & { activity: CountdownActivity };

/** The due alerts above `timers`. In landscape the next timer to end has the large digits. */
export function TimerList({
  timers,
  onAdd,
  onShowActions,
}: TimerListProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const contentStyle = useContentStyle({ hasAddButton: !isLandscape });
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const latestAlertId = listDueAlerts(useTimerState()).at(0)?.id;
  const primaryActivity = getPrimaryActivity(timers.map(createTimerActivity));

  useEffect(() => {
    if (latestAlertId) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [latestAlertId]);

  const list = (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[contentStyle, styles.content]}
    >
      <DueAlerts size={isLandscape ? 'compact' : 'regular'} />
      {timers.map(timer => (
        <ActivityRow
          key={timer.id}
          activity={createTimerActivity(timer)}
          variant="flush"
          onPress={() => onShowActions(timer)}
        />
      ))}
      {isLandscape && (
        <Button
          variant="tinted"
          icon="add"
          label={t('timer.add')}
          onPress={onAdd}
        />
      )}
    </ScrollView>
  );
  return isLandscape ? (
    <LandscapePanes
      sideWidth={350}
      renderDisplay={bounds =>
        primaryActivity && (
          <TimerReadout activity={primaryActivity} {...bounds} />
        )
      }
    >
      {list}
    </LandscapePanes>
  ) : (
    <>
      {list}
      <AddButton label={t('timer.add')} onPress={onAdd} />
    </>
  );
}

function TimerReadout({
  activity,
  ...bounds
}: TimerReadoutProps): ReactElement {
  const statusText = useStatusText(activity);
  return (
    <CountdownReadout
      {...bounds}
      countdown={activity.countdown}
      title={activity.name}
      statusIcon="notifications-outline"
      statusText={statusText}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
