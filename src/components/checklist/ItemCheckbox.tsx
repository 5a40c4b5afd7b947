import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import {
  useItemCompletion,
  type ItemCompletionOptions,
} from '../../hooks/checklist/useItemCompletion';
import { Text, Touchable, type TouchableProps } from '../common';
import { CheckMark } from './CheckMark';

type ItemCheckboxProps = ItemCompletionOptions & TouchableProps;

export const ITEM_ROW_HEIGHT = 52;

/** Subscribes to its own completion, so that a toggle renders no other row. */
export const ItemCheckbox = memo(function ItemCheckboxView({
  checklist,
  item,
  today,
  day,
  style,
  ...touchableProps
}: ItemCheckboxProps): ReactElement {
  const [isDone, toggleItem] = useItemCompletion({
    checklist,
    item,
    today,
    day,
  });
  return (
    <Touchable
      {...touchableProps}
      role="checkbox"
      aria-label={item.text}
      aria-checked={isDone}
      onPress={toggleItem}
      style={[styles.row, style]}
    >
      <CheckMark isChecked={isDone} />
      <Text
        color={isDone ? 'textMuted' : 'text'}
        style={[styles.text, isDone && styles.doneText]}
      >
        {item.text}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ITEM_ROW_HEIGHT,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
});
