import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import {
  AGENDA_MONTH_COUNT,
  getAgendaRange,
  getLastInstantMs,
} from '../../domain/schedule/agenda';
import type { DateSelection } from '../../hooks/schedule/useDateSelection';
import { formatDate } from '../../utils/formatting';
import { Button, Text } from '../common';

type AgendaFooterProps = { selection: DateSelection };

/** States where the agenda ends, and leads to the months after it. */
export function AgendaFooter({ selection }: AgendaFooterProps): ReactElement {
  const { t } = useTranslation();
  const range = getAgendaRange(selection.month);
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textMuted" align="center">
        {t('schedule.agendaEnd', {
          date: formatDate(getLastInstantMs(range), 'monthDay'),
        })}
      </Text>
      <Button
        variant="tinted"
        label={t('schedule.showMonth', {
          month: formatDate(range.endMs, 'yearMonth'),
        })}
        onPress={() => selection.moveByMonths(AGENDA_MONTH_COUNT)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
});
