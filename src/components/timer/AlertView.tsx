import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { ScrollContent } from '../common';
import { DueAlerts } from './DueAlerts';

/** Replaces a mode's content when all that it would show has ended. */
export function AlertView(): ReactElement {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <DueAlerts size="full" />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
