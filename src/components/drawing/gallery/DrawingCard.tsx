import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/theme';
import type { Drawing } from '../../../types/drawing';
import { formatDate } from '../../../utils/formatting';
import { truncateText } from '../../../utils/text';
import { Card, IconButton, Text, Touchable } from '../../common';
import { DrawingThumbnail } from './DrawingThumbnail';

type DrawingCardProps = {
  drawing: Drawing;
  onShowActions: (drawing: Drawing) => void;
};

export const DrawingCard = memo(function DrawingCardView({
  drawing,
  onShowActions,
}: DrawingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = drawing.title || t('common.untitled');
  const date = formatDate(drawing.updatedAt, 'fullDate');
  return (
    <Card variant="flush" style={styles.card}>
      <Touchable
        aria-label={`${title}, ${date}`}
        onPress={() =>
          navigation.navigate('DrawingEditor', { drawingId: drawing.id })
        }
        onLongPress={() => onShowActions(drawing)}
      >
        <DrawingThumbnail strokePath={drawing.strokePath} />
        <View style={styles.caption}>
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.date}>
            {date}
          </Text>
        </View>
      </Touchable>
      <View style={styles.moreButton}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.moreFor', { title: truncateText(title) })}
          onPress={() => onShowActions(drawing)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  caption: { gap: spacing.xs, padding: spacing.md },
  date: { marginRight: MIN_TOUCH_SIZE / 2 },
  moreButton: { position: 'absolute', right: 0, bottom: 0 },
});
