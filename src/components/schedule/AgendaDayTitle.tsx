import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { countDaysBetween } from '../../domain/schedule/dates';
import { findHoliday } from '../../domain/schedule/holidays';
import { useLocale } from '../../hooks/useLocale';
import { formatDate } from '../../utils/formatting';
import { SectionTitle, Text } from '../common';

type AgendaDayTitleProps = { date: string; today: string };

export function AgendaDayTitle({
  date,
  today,
}: AgendaDayTitleProps): ReactElement {
  const { t } = useTranslation();
  const holiday = findHoliday(date, useLocale().region);
  const dayOffset = countDaysBetween(today, date);
  const titleParts = [
    dayOffset === 0 && t('schedule.today'),
    dayOffset === 1 && t('schedule.tomorrow'),
    formatDate(date, 'weekdayMonthDay'),
  ];
  return (
    <View style={styles.row}>
      <SectionTitle title={titleParts.filter(Boolean).join(' · ')} />
      {holiday && (
        <Text
          variant="caption"
          weight="semibold"
          color="danger"
          style={styles.holiday}
        >
          {t(`schedule.holidays.${holiday}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  holiday: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
