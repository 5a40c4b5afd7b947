import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import type { ChecklistGroup } from '../../../domain/checklist';
import { useContentStyle } from '../../../hooks/useContentStyle';
import type { Checklist } from '../../../types/checklist';
import { SectionTitle } from '../../common';

export type ChecklistSectionsProps = {
  groups: readonly ChecklistGroup[];
  renderCard: (checklist: Checklist, dragHandle?: ReactElement) => ReactElement;
};

export function ChecklistSections({
  groups,
  renderCard,
}: ChecklistSectionsProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle({ hasAddButton: true });
  return (
    <SectionList
      sections={groups.map(({ period, checklists }) => ({
        key: period,
        period,
        data: checklists,
      }))}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      contentContainerStyle={contentStyle}
      renderSectionHeader={({ section }) => (
        <SectionTitle title={t(`checklist.periods.${section.period}`)} />
      )}
      renderItem={({ item }) => renderCard(item)}
    />
  );
}
