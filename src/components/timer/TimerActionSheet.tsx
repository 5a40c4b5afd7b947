import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { formatTimerName } from '../../domain/timer/format';
import { useTimerActions } from '../../hooks/timer/useTimerActions';
import type { Timer } from '../../types/timer';
import { createId } from '../../utils/id';
import { showToast } from '../../utils/toast';
import { ActionSheet } from '../common';

type TimerActionSheetProps = {
  timer: Timer;
  onRename: () => void;
  onClosed: () => void;
};

export function TimerActionSheet({
  timer,
  onRename,
  onClosed,
}: TimerActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dispatchAction } = useStores().timer;
  const { deleteTimer, runWithinLimit } = useTimerActions();
  const { id, label, durationMs } = timer;

  function savePreset(): void {
    dispatchAction({
      type: 'savePreset',
      preset: { id: createId(), label, durationMs },
    });
    showToast(t('timer.presets.saved'));
  }

  return (
    <ActionSheet
      title={formatTimerName(timer)}
      actions={[
        {
          icon: 'pricetag-outline',
          label: t(label ? 'common.rename' : 'timer.addLabel'),
          onPress: onRename,
        },
        {
          icon: 'refresh',
          label: t('timer.reset'),
          onPress: () => dispatchAction({ type: 'reset', id }),
        },
        {
          icon: 'bookmark-outline',
          label: t('timer.presets.saveTimer'),
          onPress: () => runWithinLimit('presets', savePreset),
        },
        {
          icon: 'trash-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => deleteTimer(timer),
        },
      ]}
      onClosed={onClosed}
    />
  );
}
