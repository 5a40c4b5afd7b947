import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import {
  getNextPeriodStart,
  getScheduleChanges,
} from '../../../domain/checklist';
import { getNextMinuteMs } from '../../../domain/time/boundaries';
import { useNow } from '../../../hooks/useNow';
import type { Checklist, ResetSchedule } from '../../../types/checklist';
import { formatDate } from '../../../utils/formatting';
import { Icon, Text } from '../../common';

type NextResetHintProps = {
  schedule: ResetSchedule;
  /** The stored checklist whose schedule is being changed. */
  checklist: Checklist | undefined;
};

export function NextResetHint({
  schedule,
  checklist,
}: NextResetHintProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(getNextMinuteMs);
  const scheduleChanges =
    checklist && getScheduleChanges(checklist, schedule, { nowMs });
  const resetMs = getNextPeriodStart({ ...schedule, scheduleChanges }, nowMs);
  return (
    <View style={styles.hint}>
      <Icon name="refresh" size={15} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {t('checklist.form.nextReset', {
          date: formatDate(resetMs, 'weekdayMonthDay'),
          time: moment(resetMs).format('HH:mm'),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
