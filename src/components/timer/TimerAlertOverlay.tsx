import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../constants/theme';
import { listDueAlerts } from '../../domain/timer/alerts';
import { useAlertHost } from '../../hooks/timer/useAlertHost';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { AlertCard } from './AlertCard';

type TimerAlertOverlayProps = {
  /** A native modal covers the root view, so each modal has an overlay of its own. */
  isInModal?: boolean;
};

/** Presents the latest due alert above whatever is on screen. */
export function TimerAlertOverlay({
  isInModal = false,
}: TimerAlertOverlayProps): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const isAlertHost = useAlertHost(isInModal ? 'modal' : 'root');
  const alerts = listDueAlerts(useTimerState());
  const alert = alerts.at(0);
  const announcement = isInModal ? undefined : alert?.title;

  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  if (!alert || !isAlertHost) {
    return null;
  }
  return (
    <View style={[styles.overlay, { top: top + spacing.sm }]}>
      <AlertCard alert={alert} size="compact" queuedCount={alerts.length - 1} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: 440,
    borderRadius: radii.card,
    boxShadow: '0px 8px 28px rgba(0, 0, 0, 0.35)',
  },
});
