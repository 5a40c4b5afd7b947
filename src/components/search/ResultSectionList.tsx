import type { ReactElement } from 'react';
import { SectionList, type SectionListProps } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { NoResultsView } from '../common';

type ResultSectionListProps<Item, Section> = SectionListProps<Item, Section> & {
  query: string;
  hasAddButton?: boolean;
};

/** The list under a search bar. It returns to the top when `query` changes. */
export function ResultSectionList<Item, Section>({
  query,
  hasAddButton,
  ...listProps
}: ResultSectionListProps<Item, Section>): ReactElement {
  const contentStyle = useContentStyle({ hasAddButton });
  if (listProps.sections.length === 0) {
    return <NoResultsView query={query} />;
  }
  return (
    <SectionList
      key={query}
      initialNumToRender={16}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...listProps}
    />
  );
}
