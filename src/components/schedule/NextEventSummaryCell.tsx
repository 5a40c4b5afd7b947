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

  function getTexts(): { value: string; label: string } {
    if (event) {
      const [value] = formatStartParts(event, today);
      return { value, label: getEventTitle(event) };
    }
    if (isLoaded) {
      return {
        value: t('schedule.summary.free'),
        label: t('schedule.noEvents'),
      };
    }
    return {
      value: t('schedule.summary.show'),
      label: t('schedule.summary.nextEvent'),
    };
  }

  return (
    <StatCell
      {...getTexts()}
      accent={TOOLS.schedule.accent}
      onPress={() => navigation.navigate('Schedule')}
    />
  );
}
