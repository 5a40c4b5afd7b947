import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { Card, IconBadge, Text } from '../common';

export function EmptyMapHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconBadge icon={TOOLS.map.icon} accent={TOOLS.map.accent} />
      <View style={styles.texts}>
        <Text weight="semibold">{t('map.emptyTitle')}</Text>
        <Text variant="caption" color="textMuted">
          {t('map.emptyHint')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flexShrink: 1, gap: 2 },
});
