import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { createRecordFilter } from '../../domain/search/matcher';
import { createRecencySorter } from '../../domain/search/recency';
import type { MapNote } from '../../types/map';
import {
  AddButton,
  SearchBar,
  SectionTitle,
  StateView,
  TopBar,
} from '../common';
import { ResultSectionList } from '../search/ResultSectionList';
import { MapNoteCard, type MapNoteCardHandlers } from './MapNoteCard';

type MapNoteListProps = MapNoteCardHandlers & {
  mapNotes: readonly MapNote[];
  /** Undefined beside the map, which has its own add button. */
  onAdd: (() => void) | undefined;
};

const sortByRecency = createRecencySorter<MapNote>();
const filterNotes = createRecordFilter<MapNote>(
  ({ title, note }) => `${title}\n${note}`,
);

export function MapNoteList({
  mapNotes,
  onAdd,
  ...cardHandlers
}: MapNoteListProps): ReactElement {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const addAction = onAdd && { label: t('map.newNote'), onPress: onAdd };

  // The search bar is uncontrolled, so it stays mounted while it has a query.
  if (mapNotes.length === 0 && query === '') {
    return (
      <StateView
        icon={TOOLS.map.icon}
        accent={TOOLS.map.accent}
        title={t('map.emptyTitle')}
        message={t('map.emptyMessage')}
        action={addAction && { icon: 'add', ...addAction }}
      />
    );
  }

  const matches = filterNotes(sortByRecency(mapNotes), query);
  return (
    <>
      <TopBar>
        <SearchBar label={t('map.search')} onChangeQuery={setTypedQuery} />
      </TopBar>
      <ResultSectionList
        hasAddButton={addAction !== undefined}
        query={query}
        sections={matches.length > 0 ? [{ data: matches }] : []}
        renderSectionHeader={() => (
          <SectionTitle title={t('map.noteCount', { count: matches.length })} />
        )}
        renderItem={({ item }) => (
          <MapNoteCard mapNote={item} {...cardHandlers} />
        )}
      />
      {addAction && <AddButton {...addAction} />}
    </>
  );
}
