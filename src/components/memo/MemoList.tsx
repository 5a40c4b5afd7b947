import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import type { MemoSection } from '../../domain/memo/sections';
import { useMemoSections } from '../../hooks/memo/useMemoSections';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { Memo } from '../../types/memo';
import { formatDate } from '../../utils/formatting';
import { SearchBar, SectionTitle, TopBar } from '../common';
import { ExtractionFlow } from '../extraction/ExtractionFlow';
import { ResultSectionList } from '../search/ResultSectionList';
import { MemoActionSheet } from './MemoActionSheet';
import { MemoCard } from './MemoCard';

type MemoListProps = { memos: readonly Memo[] };

export function MemoList({ memos }: MemoListProps): ReactElement {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState('');
  const [shouldBuildIndex, setShouldBuildIndex] = useState(false);
  const [selectedMemo, setSelectedMemo] = useState<Memo>();
  const [extractionText, setExtractionText] = useState<string>();
  const query = useDeferredValue(typedQuery.trim());
  const sections = useMemoSections(memos, query, { shouldBuildIndex });
  const deleteWithUndo = useDeleteWithUndo(useStores().collections.memos);

  function getSectionTitle({ period, startMs }: MemoSection): string {
    return period === 'month'
      ? formatDate(startMs, 'yearMonth')
      : t(`memo.periods.${period}`);
  }

  return (
    <>
      <TopBar>
        <SearchBar
          label={t('memo.search')}
          onFocus={() => setShouldBuildIndex(true)}
          onChangeQuery={setTypedQuery}
        />
      </TopBar>
      <ResultSectionList<Memo, MemoSection>
        hasAddButton
        query={query}
        sections={sections}
        renderSectionHeader={({ section }) => (
          <SectionTitle title={getSectionTitle(section)} />
        )}
        renderItem={({ item, section }) => (
          <MemoCard
            record={item}
            period={section.period}
            query={query}
            onShowActions={setSelectedMemo}
          />
        )}
      />
      {selectedMemo && (
        <MemoActionSheet
          memo={selectedMemo}
          onExtract={setExtractionText}
          onDelete={() => deleteWithUndo(selectedMemo)}
          onClosed={() => setSelectedMemo(undefined)}
        />
      )}
      {extractionText !== undefined && (
        <ExtractionFlow
          sourceText={extractionText}
          onClosed={() => setExtractionText(undefined)}
        />
      )}
    </>
  );
}
