import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { Checklist } from '../../../types/checklist';
import { ReminderPermissionBanner } from '../ReminderPermissionBanner';
import { ProgressCard } from './ProgressCard';

type ChecklistSummaryProps = { checklist: Checklist };

export function ChecklistSummary({
  checklist,
}: ChecklistSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <ProgressCard checklist={checklist} />
      {checklist.reminderMinuteOfDay !== undefined && (
        <ReminderPermissionBanner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
