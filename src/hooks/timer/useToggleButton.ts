import { useTranslation } from 'react-i18next';
import { STOPWATCH_ID } from '../../domain/timer/actions';
import type { IconName } from '../../types/icon';
import type { Countdown } from '../../types/timer';
import { useTimerActions } from './useTimerActions';

export type ToggleTarget = { id: string; status: Countdown['status'] };

type ToggleButton = { icon: IconName; label: string; onPress: () => void };

/** The button that starts, pauses or resumes an activity. */
export function useToggleButton({ id, status }: ToggleTarget): ToggleButton {
  const { t } = useTranslation();
  const { toggleActivity } = useTimerActions();
  const onPress = (): void => toggleActivity(id, status);
  if (status === 'running') {
    const command = id === STOPWATCH_ID ? 'stop' : 'pause';
    return { icon: command, label: t(`timer.${command}`), onPress };
  }
  return {
    icon: 'play',
    label: t(status === 'paused' ? 'timer.resume' : 'timer.start'),
    onPress,
  };
}
