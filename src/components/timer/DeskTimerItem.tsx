import { useState, type ReactElement } from 'react';
import {
  getActivityStatus,
  type Activity,
} from '../../domain/timer/activities';
import { useActivitySummary } from '../../hooks/timer/useActivitySummary';
import { useToggleButton } from '../../hooks/timer/useToggleButton';
import { Icon } from '../common';
import { DeskStatusItem } from '../desk/DeskStatusItem';
import { ActivitySheet } from './ActivitySheet';
import { ActivityTime } from './ActivityTime';
import { CountdownRing } from './CountdownRing';

type ActivityItemProps = {
  activity: Activity;
  label: string;
  /** Replaces pausing and resuming. */
  onPress?: () => void;
};

/** A tap pauses or resumes a single activity, and opens the list of several. */
export function DeskTimerItem(): ReactElement {
  const { activities, primaryActivity, label } = useActivitySummary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {primaryActivity && (
        <ActivityItem
          activity={primaryActivity}
          label={label}
          onPress={
            activities.length > 1 ? () => setIsSheetOpen(true) : undefined
          }
        />
      )}
      {isSheetOpen && (
        <ActivitySheet
          activities={activities}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ActivityItem({
  activity,
  label,
  onPress,
}: ActivityItemProps): ReactElement {
  const { id, accent, countdown } = activity;
  const toggleButton = useToggleButton({
    id,
    status: getActivityStatus(activity),
  });
  const icon = countdown ? (
    <CountdownRing
      countdown={countdown}
      accent={accent}
      size={28}
      strokeWidth={3.5}
    >
      {!onPress && <Icon name={toggleButton.icon} size={12} />}
    </CountdownRing>
  ) : (
    <Icon name="stopwatch" accent={accent} size={24} />
  );
  return (
    <DeskStatusItem
      icon={icon}
      value={<ActivityTime activity={activity} />}
      label={label}
      accessibilityHint={onPress ? undefined : toggleButton.label}
      onPress={onPress ?? toggleButton.onPress}
    />
  );
}
