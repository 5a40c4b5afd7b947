import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { truncateText } from '../../utils/text';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type DragHandleProps = {
  title: string;
  onDragStart: () => void;
  /** `offset` is -1 for the "Move up" accessibility action and 1 for "Move down". */
  onStep: (offset: number) => void;
};

export function DragHandle({
  title,
  onDragStart,
  onStep,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      testID="drag-handle"
      aria-label={t('common.reorder', { title: truncateText(title) })}
      onPressIn={onDragStart}
      accessibilityActions={[
        { name: 'moveUp', label: t('common.moveUp') },
        { name: 'moveDown', label: t('common.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      style={styles.handle}
    >
      <Icon name="reorder-two-outline" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
