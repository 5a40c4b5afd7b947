import { useState, type ReactElement } from 'react';
import { useStores } from '../../context/StoresContext';
import { useTimerActions } from '../../hooks/timer/useTimerActions';
import { useTimerState } from '../../hooks/timer/useTimerState';
import { useSystemBack } from '../../hooks/useSystemBack';
import type { Timer } from '../../types/timer';
import { AlertView } from './AlertView';
import { LabelSheet } from './LabelSheet';
import { SingleTimerView } from './SingleTimerView';
import { TimerActionSheet } from './TimerActionSheet';
import { TimerEntry } from './TimerEntry';
import { TimerList } from './TimerList';

/** The keypad for a new timer, the large ring for a single timer, or the list of several. */
export function TimersView(): ReactElement {
  const { dispatchAction } = useStores().timer;
  const { timers } = useTimerState();
  const { addTimer, runWithinLimit } = useTimerActions();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedTimer, setSelectedTimer] = useState<Timer>();
  const [renamedTimer, setRenamedTimer] = useState<Timer>();
  const hasTimers = timers.length > 0;

  useSystemBack(isAdding && hasTimers, () => setIsAdding(false));

  function handleAdd(): void {
    runWithinLimit('timers', () => setIsAdding(true));
  }

  function renderContent(): ReactElement {
    if (isAdding || !hasTimers) {
      return (
        <TimerEntry
          onStart={timer => {
            runWithinLimit('timers', () => addTimer(timer));
            setIsAdding(false);
          }}
          onCancel={hasTimers ? () => setIsAdding(false) : undefined}
        />
      );
    }
    const unfinishedTimers = timers.filter(
      ({ countdown }) => countdown.status !== 'ended',
    );
    if (unfinishedTimers.length === 0) {
      return <AlertView />;
    }
    return timers.length === 1 ? (
      <SingleTimerView
        timer={timers[0]}
        onAdd={handleAdd}
        onShowActions={setSelectedTimer}
      />
    ) : (
      <TimerList
        timers={unfinishedTimers}
        onAdd={handleAdd}
        onShowActions={setSelectedTimer}
      />
    );
  }

  return (
    <>
      {renderContent()}
      {selectedTimer && (
        <TimerActionSheet
          timer={selectedTimer}
          onRename={() => setRenamedTimer(selectedTimer)}
          onClosed={() => setSelectedTimer(undefined)}
        />
      )}
      {renamedTimer && (
        <LabelSheet
          timerId={renamedTimer.id}
          initialLabel={renamedTimer.label}
          onSubmit={({ label }) =>
            dispatchAction({ type: 'renameTimer', id: renamedTimer.id, label })
          }
          onClosed={() => setRenamedTimer(undefined)}
        />
      )}
    </>
  );
}
