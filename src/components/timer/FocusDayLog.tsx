import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { formatWholeMinutes } from '../../domain/timer/format';
import type { FocusPeriod } from '../../domain/timer/statistics';
import type { FocusLogEntry } from '../../types/timer';
import { formatDate } from '../../utils/formatting';
import { showUndoToast } from '../../utils/toast';
import {
  IconBadge,
  IconButton,
  ListRow,
  RowGroup,
  SectionTitle,
} from '../common';

type FocusDayLogProps = { day: FocusPeriod };

export function FocusDayLog({ day }: FocusDayLogProps): ReactElement {
  const { t } = useTranslation();
  const { focusLog } = useStores().collections;

  function deleteEntry(entry: FocusLogEntry): void {
    focusLog.removeRecords([entry.id]);
    showUndoToast(t('timer.statistics.entryDeleted'), () =>
      focusLog.putRecords([entry]),
    );
  }

  function renderEntry(entry: FocusLogEntry): ReactElement {
    const time = formatDate(entry.endedAt, 'time');
    return (
      <ListRow
        key={entry.id}
        title={formatWholeMinutes(entry.durationMs)}
        subtitle={t('timer.statistics.entryEnd', { time })}
        leading={
          <IconBadge icon="flame" accent={TOOLS.timer.accent} size={36} />
        }
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('timer.statistics.deleteEntry', { time })}
            onPress={() => deleteEntry(entry)}
          />
        }
      />
    );
  }

  return (
    <View>
      <SectionTitle
        title={`${formatDate(day.startMs, 'weekdayMonthDay')} · ${formatWholeMinutes(day.totalMs)}`}
      />
      <RowGroup>{day.entries.map(renderEntry)}</RowGroup>
    </View>
  );
}
