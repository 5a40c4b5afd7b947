import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import type { SearchResult } from '../../stores/search/searchSources';
import { Card, Icon, IconBadge } from '../common';
import { ExcerptText } from './ExcerptText';

type SearchResultCardProps = SearchResult & { query: string };

export const SearchResultCard = memo(function SearchResultCardView({
  source,
  record,
  query,
}: SearchResultCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, accent } = TOOLS[source.collection.definition.toolId];
  const { title, body } = source.summarizeRecord(record);

  function handlePress(): void {
    const { name, params } = source.getRoute(record);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <Card onPress={handlePress} style={styles.card}>
      <IconBadge icon={icon} accent={accent} size={38} />
      <View style={styles.texts}>
        <ExcerptText
          variant="title"
          text={title || t('common.untitled')}
          query={query}
        />
        <ExcerptText variant="body" text={body} query={query} />
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
