import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import {
  createTimerActivity,
  getPrimaryActivity,
} from '../../domain/timer/activities';
import { listDueAlerts } from '../../domain/timer/alerts';
import { useAlertHost } from '../../hooks/timer/useAlertHost';
import { useStatusText } from '../../hooks/timer/useStatusText';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Timer } from '../../types/timer';
import { AddButton } from '../common';
import { ActivityRow } from './ActivityRow';
import { AlertCard } from './AlertCard';
import { CountdownReadout } from './CountdownReadout';
import type { DigitBounds } from './Digits';
import { LandscapePanes } from './LandscapePanes';

type TimerListProps = {
  onAdd: () => void;
  onShowActions: (timer: Timer) => void;
};

/** The due alerts above the other timers. In landscape the next timer to end has the large digits. */
export function TimerList({
  onAdd,
  onShowActions,
}: TimerListProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const contentStyle = useContentStyle({ hasAddButton: true });
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const state = useTimerState();
  const isFocused = useIsFocused();
  const isAlertHost = useAlertHost(isFocused ? 'screen' : undefined);
  const alerts = isAlertHost ? listDueAlerts(state) : [];
  const latestAlertId = alerts.at(0)?.id;
  const timers = state.timers.filter(
    ({ countdown }) => countdown.status !== 'ended',
  );
  const primaryId = getPrimaryActivity(timers.map(createTimerActivity))?.id;
  const primaryTimer = timers.find(({ id }) => id === primaryId);

  useEffect(() => {
    if (latestAlertId) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [latestAlertId]);

  const list = (
    <>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {alerts.map(alert => (
          <AlertCard
            key={alert.id}
            alert={alert}
            isCompact={isLandscape && timers.length > 0}
          />
        ))}
        {timers.map(timer => (
          <ActivityRow
            key={timer.id}
            activity={createTimerActivity(timer)}
            variant="flush"
            onPress={() => onShowActions(timer)}
          />
        ))}
      </ScrollView>
      <AddButton label={t('timer.add')} onPress={onAdd} />
    </>
  );
  if (!isLandscape || !primaryTimer) {
    return list;
  }
  return (
    <LandscapePanes
      sideWidth={350}
      renderDisplay={bounds => (
        <TimerReadout timer={primaryTimer} {...bounds} />
      )}
    >
      {list}
    </LandscapePanes>
  );
}

function TimerReadout({
  timer,
  ...bounds
}: DigitBounds & { timer: Timer }): ReactElement {
  const activity = createTimerActivity(timer);
  return (
    <CountdownReadout
      {...bounds}
      countdown={timer.countdown}
      title={activity.name}
      statusIcon="notifications-outline"
      statusText={useStatusText(activity)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
