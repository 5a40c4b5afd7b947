import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { ChecklistSummaryCell } from '../checklist/ChecklistSummaryCell';
import { ScrollContent, StatCard, StorageBanner, TopBar } from '../common';
import { RefundBanner } from '../premium/RefundBanner';
import { NextEventSummaryCell } from '../schedule/NextEventSummaryCell';
import { SyncBanner } from '../sync/SyncBanner';
import { TimerSummaryCell } from '../timer/TimerSummaryCell';
import { MenuHeader } from './MenuHeader';
import { ToolGrid } from './ToolGrid';

export function MainMenu(): ReactElement {
  const { top, right, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.menu,
        {
          paddingTop: Math.max(top, spacing.sm),
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <TopBar>
        <MenuHeader />
      </TopBar>
      <StorageBanner />
      <SyncBanner />
      <RefundBanner />
      <ScrollContent contentContainerStyle={styles.content}>
        <StatCard>
          <ChecklistSummaryCell />
          <TimerSummaryCell />
          <NextEventSummaryCell />
        </StatCard>
        <ToolGrid />
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { gap: spacing.md },
});
