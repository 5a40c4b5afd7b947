import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Activity } from '../../domain/timer/activities';
import { useModal } from '../../hooks/useModal';
import { BottomSheet } from '../common';
import { ActivityRow } from './ActivityRow';

type ActivitySheetProps = {
  activities: readonly Activity[];
  onClosed: () => void;
};

/** Pauses and resumes whatever runs, without leaving the menu or the Desk display. */
export function ActivitySheet({
  activities,
  onClosed,
}: ActivitySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const modal = useModal(onClosed);

  useEffect(() => {
    if (activities.length === 0) {
      modal.closeModal();
    }
  }, [activities.length, modal]);

  return (
    <BottomSheet modal={modal} title={t('timer.summary.title')}>
      {activities.map(activity => (
        <ActivityRow
          key={activity.id}
          activity={activity}
          variant="inset"
          onPress={() =>
            modal.closeModalThen(() =>
              navigation.navigate('Timer', { mode: activity.mode }),
            )
          }
        />
      ))}
    </BottomSheet>
  );
}
