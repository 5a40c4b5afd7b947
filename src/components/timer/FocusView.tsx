import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { FOCUS_ID } from '../../domain/timer/actions';
import { PHASE_ACCENTS } from '../../domain/timer/activities';
import { hasCycleStarted } from '../../domain/timer/focus';
import { useFinishTime } from '../../hooks/timer/useFinishTime';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { showUndoToast } from '../../utils/toast';
import { AlertView } from './AlertView';
import { ControlRow } from './ControlRow';
import { CountdownLayout } from './CountdownLayout';
import { FocusWeekCard } from './FocusWeekCard';

const NEXT_PHASE_ICONS = {
  work: 'cafe-outline',
  shortBreak: 'flame-outline',
  longBreak: 'flag-outline',
} as const;

export function FocusView(): ReactElement {
  const { t } = useTranslation();
  const { dispatchAction } = useStores().timer;
  const { focus } = useTimerState();
  const { kind, round, countdown } = focus.phase;
  const time = useFinishTime(countdown);

  function handleReset(): void {
    dispatchAction({ type: 'reset', id: FOCUS_ID });
    showUndoToast(t('timer.focus.wasReset'), () =>
      dispatchAction({ type: 'restoreFocus', focus }),
    );
  }

  if (focus.endedPhase) {
    return <AlertView />;
  }
  return (
    <CountdownLayout
      countdown={countdown}
      accent={PHASE_ACCENTS[kind]}
      title={t('timer.focus.round', {
        phase: t(`timer.phases.${kind}`),
        round,
        roundCount: focus.settings.roundCount,
      })}
      statusIcon={NEXT_PHASE_ICONS[kind]}
      statusText={
        time
          ? t(`timer.focus.nextAt.${kind}`, { time })
          : t(`timer.statuses.${countdown.status}`)
      }
      controls={
        <ControlRow
          id={FOCUS_ID}
          status={countdown.status}
          leadingControl={{
            icon: 'refresh',
            label: t('timer.reset'),
            isDisabled: !hasCycleStarted(focus),
            onPress: handleReset,
          }}
          trailingControl={{
            icon: 'play-skip-forward',
            label: t('timer.skip'),
            onPress: () => dispatchAction({ type: 'skipPhase' }),
          }}
        />
      }
      footer={<FocusWeekCard />}
    />
  );
}
