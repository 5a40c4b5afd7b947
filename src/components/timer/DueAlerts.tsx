import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { listDueAlerts } from '../../domain/timer/alerts';
import { useAlertHost } from '../../hooks/timer/useAlertHost';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { AlertCard, type AlertCardSize } from './AlertCard';

type DueAlertsProps = { size: AlertCardSize };

/** Presents the due alerts inside a screen's content, in place of the overlay. */
export function DueAlerts({ size }: DueAlertsProps): ReactNode {
  const isFocused = useIsFocused();
  const isAlertHost = useAlertHost(isFocused ? 'screen' : undefined);
  const alerts = listDueAlerts(useTimerState());
  return (
    isAlertHost &&
    alerts.map(alert => <AlertCard key={alert.id} alert={alert} size={size} />)
  );
}
