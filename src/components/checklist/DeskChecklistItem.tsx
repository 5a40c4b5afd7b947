import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOverallProgress, isDue } from '../../domain/checklist';
import { useAllChecklistStates } from '../../hooks/checklist/useAllChecklistStates';
import { Icon } from '../common';
import { DeskStatusItem } from '../desk/DeskStatusItem';
import { ACCENT } from './accent';
import { DeskChecklistPanel } from './DeskChecklistPanel';
import { formatFraction } from './formatting';

export function DeskChecklistItem(): ReactElement {
  const { t } = useTranslation();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const dueStates = useAllChecklistStates()?.filter(isDue) ?? [];
  const progress = getOverallProgress(dueStates);
  return (
    <>
      {progress && (
        <DeskStatusItem
          icon={<Icon name="checkbox" size={20} accent={ACCENT} />}
          value={formatFraction(progress)}
          label={t(`checklist.desk.${progress.period}`)}
          aria-label={`${t('tools.checklist')}: ${t('checklist.progress', progress)}`}
          onPress={() => setIsPanelOpen(true)}
        />
      )}
      {isPanelOpen && (
        <DeskChecklistPanel
          states={dueStates}
          onClosed={() => setIsPanelOpen(false)}
        />
      )}
    </>
  );
}
