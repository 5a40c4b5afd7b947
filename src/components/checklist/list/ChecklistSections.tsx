import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, useWindowDimensions } from 'react-native';
import type { ChecklistGroup } from '../../../domain/checklist';
import { useContentStyle } from '../../../hooks/useContentStyle';
import type { Checklist } from '../../../types/checklist';
import { SectionTitle } from '../../common';

export type ChecklistSectionsProps = {
  groups: readonly ChecklistGroup[];
  renderCard: (checklist: Checklist, dragHandle?: ReactElement) => ReactElement;
};

/** A card with a one-line title, and its margin. */
const MIN_ROW_HEIGHT = 88;

export function ChecklistSections({
  groups,
  renderCard,
}: ChecklistSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const contentStyle = useContentStyle({ hasAddButton: true });
  return (
    <SectionList
      sections={groups.map(({ period, checklists }) => ({
        key: period,
        period,
        data: checklists,
      }))}
      stickySectionHeadersEnabled={false}
      initialNumToRender={Math.ceil(height / MIN_ROW_HEIGHT)}
      windowSize={3}
      contentContainerStyle={contentStyle}
      renderSectionHeader={({ section }) => (
        <SectionTitle title={t(`checklist.periods.${section.period}`)} />
      )}
      renderItem={({ item }) => renderCard(item)}
    />
  );
}
