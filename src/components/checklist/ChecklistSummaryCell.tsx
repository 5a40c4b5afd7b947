import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOverallProgress, isDue, isExempt } from '../../domain/checklist';
import { useAllChecklistStates } from '../../hooks/checklist/useAllChecklistStates';
import { StatCell } from '../common';
import { ACCENT } from './accent';
import { formatFraction } from './formatting';

export function ChecklistSummaryCell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const states = useAllChecklistStates();

  function getTexts(): { value: string; label: string } {
    if (!states) {
      return { value: '–', label: t('checklist.summary.label') };
    }
    const progress = getOverallProgress(states.filter(isDue));
    if (progress) {
      return {
        value: formatFraction(progress),
        label: t(`checklist.summary.${progress.period}`),
      };
    }
    const isDayOff = states.some(({ result }) => isExempt(result));
    return {
      value: t(
        isDayOff
          ? 'checklist.statuses.inactive'
          : 'checklist.summary.emptyValue',
      ),
      label: t('checklist.summary.label'),
    };
  }

  return (
    <StatCell
      {...getTexts()}
      accent={ACCENT}
      onPress={() => navigation.navigate('ChecklistList')}
    />
  );
}
