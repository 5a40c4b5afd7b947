import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../../context/StoresContext';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { moveRecord } from '../../../storage/moveRecord';
import type { Checklist } from '../../../types/checklist';
import { SegmentedControl, SortableList, TopBar } from '../../common';
import type { ChecklistSectionsProps } from './ChecklistSections';

/** Shows one group at a time, because a checklist cannot be dragged into another period. */
export function ChecklistReorderView({
  groups,
  renderCard,
}: ChecklistSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { collections } = useStores();
  const contentStyle = useContentStyle();
  const [selectedPeriod, setSelectedPeriod] = useState(groups[0].period);
  const group =
    groups.find(({ period }) => period === selectedPeriod) ?? groups[0];

  function handleMove(fromIndex: number, toIndex: number): void {
    moveRecord(collections.checklists, group.checklists, fromIndex, toIndex);
  }

  return (
    <>
      {groups.length > 1 && (
        <TopBar>
          <SegmentedControl
            options={groups.map(({ period }) => ({
              value: period,
              label: t(`checklist.periods.${period}`),
            }))}
            value={group.period}
            onChange={setSelectedPeriod}
          />
        </TopBar>
      )}
      <SortableList
        key={group.period}
        data={group.checklists}
        renderRow={renderCard}
        getTitle={getTitle}
        onMove={handleMove}
        contentContainerStyle={contentStyle}
      />
    </>
  );
}

function getTitle(checklist: Checklist): string {
  return checklist.title;
}
