import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { truncateText } from '../../utils/text';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type RecordCardProps = {
  title: string;
  subtitle: string;
  leading: ReactNode;
  /** Shown after the title. */
  badge?: ReactNode;
  /** Further controls, such as a drag handle. */
  trailing?: ReactNode;
  onPress: () => void;
  /** Called by the more button and by a long press. */
  onShowActions: () => void;
};

/** The standard row of a record list. */
export function RecordCard({
  title,
  subtitle,
  leading,
  badge,
  trailing,
  onPress,
  onShowActions,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="flush" style={styles.card}>
      <Touchable
        onPress={onPress}
        onLongPress={onShowActions}
        style={styles.main}
      >
        {leading}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text weight="semibold" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {badge}
          </View>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreFor', { title: truncateText(title) })}
        onPress={onShowActions}
      />
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 10,
    paddingRight: spacing.xs,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: 3 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
