import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { useNextEvent } from '../../hooks/schedule/useNextEvent';
import { useToday } from '../../hooks/useToday';
import { StatCell } from '../common';
import { formatStartParts, getEventTitle } from './eventText';

export function NextEventSummaryCell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { event, isLoaded } = useNextEvent(today);
  const emptyValue = t(
    isLoaded ? 'schedule.summary.none' : 'schedule.summary.show',
  );

  return (
    <StatCell
      value={event ? formatStartParts(event, today)[0] : emptyValue}
      label={event ? getEventTitle(event) : t('schedule.summary.nextEvent')}
      accent={TOOLS.schedule.accent}
      onPress={() => navigation.navigate('Schedule')}
    />
  );
}
