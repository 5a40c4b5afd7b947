import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { createTimerActivity } from '../../domain/timer/activities';
import { useStatusText } from '../../hooks/timer/useStatusText';
import { useTimerActions } from '../../hooks/timer/useTimerActions';
import type { Timer } from '../../types/timer';
import { Button, IconButton, type IconButtonProps } from '../common';
import { ControlRow } from './ControlRow';
import { CountdownLayout } from './CountdownLayout';

type SingleTimerViewProps = {
  timer: Timer;
  onAdd: () => void;
  onShowActions: (timer: Timer) => void;
};

export function SingleTimerView({
  timer,
  onAdd,
  onShowActions,
}: SingleTimerViewProps): ReactElement {
  const { t } = useTranslation();
  const { dispatchAction } = useStores().timer;
  const { deleteTimer } = useTimerActions();
  const activity = createTimerActivity(timer);
  const statusText = useStatusText(activity);
  const { id, countdown } = timer;
  const leadingControl: IconButtonProps =
    countdown.status === 'idle'
      ? {
          icon: 'trash-outline',
          label: t('common.delete'),
          onPress: () => deleteTimer(timer),
        }
      : {
          icon: 'refresh',
          label: t('timer.reset'),
          onPress: () => dispatchAction({ type: 'reset', id }),
        };
  return (
    <CountdownLayout
      countdown={countdown}
      accent={activity.accent}
      title={activity.name}
      statusIcon="notifications-outline"
      statusText={statusText}
      controls={
        <ControlRow
          id={id}
          status={countdown.status}
          leadingControl={leadingControl}
          trailingControl={{
            icon: 'hourglass-outline',
            label: t('timer.alert.extend'),
            onPress: () => dispatchAction({ type: 'extend', id }),
          }}
        />
      }
      footer={
        <View style={styles.footer}>
          <Button
            variant="tinted"
            icon="add"
            label={t('timer.add')}
            onPress={onAdd}
            style={styles.addButton}
          />
          <IconButton
            icon="ellipsis-horizontal"
            variant="surface"
            size={52}
            label={t('common.moreFor', { title: activity.name })}
            onPress={() => onShowActions(timer)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 440,
  },
  addButton: { flex: 1 },
});
