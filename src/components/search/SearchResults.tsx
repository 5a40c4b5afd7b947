import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ToolId } from '../../constants/tools';
import { useSearchGroups } from '../../hooks/search/useSearchGroups';
import type {
  SearchGroup,
  SearchResult,
} from '../../stores/search/searchSources';
import { Button, SectionTitle } from '../common';
import { ResultSectionList } from './ResultSectionList';
import { SearchResultCard } from './SearchResultCard';
import { ToolFilter } from './ToolFilter';

type SearchResultsProps = { query: string };

/** The results shown per tool while several tools are listed. */
const COLLAPSED_RESULT_COUNT = 3;

function getResultKey({ source, record }: SearchResult): string {
  return `${source.collection.definition.name}/${record.id}`;
}

export function SearchResults({ query }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const [selectedToolId, setSelectedToolId] = useState<ToolId>();
  const allGroups = useSearchGroups(query);
  const selectedGroup = allGroups.find(
    group => group.toolId === selectedToolId,
  );
  const groups = selectedGroup ? [selectedGroup] : allGroups;
  const sections = groups.map(group => ({
    ...group,
    key: group.toolId,
    data:
      groups.length > 1
        ? group.results.slice(0, COLLAPSED_RESULT_COUNT)
        : group.results,
  }));

  return (
    <ResultSectionList<SearchResult, SearchGroup>
      key={selectedGroup?.toolId}
      query={query}
      sections={sections}
      keyExtractor={getResultKey}
      ListHeaderComponent={
        allGroups.length > 1 ? (
          // A selection resets the scroll offset, so only the selected tool keeps its chip.
          <ToolFilter
            toolIds={groups.map(group => group.toolId)}
            selectedToolId={selectedGroup?.toolId}
            onSelect={setSelectedToolId}
          />
        ) : null
      }
      renderSectionHeader={({ section: { toolId, results } }) => (
        <SectionTitle
          title={t('search.groupTitle', {
            tool: t(`tools.${toolId}`),
            resultCount: results.length,
          })}
        />
      )}
      renderItem={({ item }) => <SearchResultCard {...item} query={query} />}
      renderSectionFooter={({ section: { toolId, results, data } }) =>
        data.length < results.length ? (
          <Button
            variant="link"
            label={t('search.showAll', { resultCount: results.length })}
            onPress={() => setSelectedToolId(toolId)}
          />
        ) : null
      }
    />
  );
}
