import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { normalizeSearchText } from '../../../domain/search/matcher';
import {
  FUNCTION_FAMILIES,
  type FunctionName,
} from '../../../domain/sheet/functions';
import { useModal } from '../../../hooks/useModal';
import { i18n } from '../../../i18n';
import {
  BottomSheet,
  ListRow,
  NoResultsView,
  SearchBar,
  SectionTitle,
} from '../../common';

type FunctionListSheetProps = {
  onChoose: (name: FunctionName) => void;
  onClosed: () => void;
};

export function formatSignature(name: FunctionName): string {
  return `${name}(${i18n.t(`formula.arguments.${name}`)})`;
}

export function FunctionListSheet({
  onChoose,
  onClosed,
}: FunctionListSheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  const [query, setQuery] = useState('');
  const term = normalizeSearchText(query).trim();
  const sections = FUNCTION_FAMILIES.map(({ family, functionNames }) => ({
    title: t(`formula.families.${family}`),
    data: functionNames.filter(name =>
      normalizeSearchText(
        `${name} ${t(`formula.descriptions.${name}`)}`,
      ).includes(term),
    ),
  })).filter(section => section.data.length > 0);
  return (
    <BottomSheet
      modal={modal}
      title={t('sheet.editor.functions')}
      isScrollable={false}
    >
      <View style={styles.search}>
        <SearchBar
          label={t('sheet.editor.searchFunctions')}
          onChangeQuery={setQuery}
        />
      </View>
      <View style={styles.results}>
        {sections.length === 0 ? (
          <NoResultsView query={query} />
        ) : (
          <SectionList
            sections={sections}
            keyExtractor={name => name}
            keyboardShouldPersistTaps="handled"
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({ section }) => (
              <View style={styles.sectionTitle}>
                <SectionTitle title={section.title} />
              </View>
            )}
            renderItem={({ item: name }) => (
              <ListRow
                title={formatSignature(name)}
                subtitle={t(`formula.descriptions.${name}`)}
                trailing={null}
                onPress={() => modal.closeModalThen(() => onChoose(name))}
              />
            )}
            style={styles.list}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 20, paddingVertical: spacing.xs },
  sectionTitle: { paddingHorizontal: spacing.md },
  results: { height: 480, flexShrink: 1 },
  list: { paddingLeft: spacing.xs },
});
