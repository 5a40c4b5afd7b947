import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { useServices } from '../../../context/ServicesContext';
import { useStores } from '../../../context/StoresContext';
import { createStylesHook } from '../../../context/ThemeContext';
import {
  joinLines,
  validateItemText,
  type ItemError,
} from '../../../domain/checklist';
import { subscribeToDeactivation } from '../../../services/lifecycle';
import type { ChecklistItem } from '../../../types/checklist';
import { combineUnsubscribes } from '../../../utils/emitter';
import { TextInput } from '../../common';
import { ItemErrorText } from './ItemErrorText';

type ItemRenameFieldProps = { item: ChecklistItem; onFinished: () => void };

/** Saves on Return, on blur, when it unmounts and when the user leaves the app. */
export function ItemRenameField({
  item,
  onFinished,
}: ItemRenameFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lifecycle } = useServices();
  const { renameItem } = useStores().checklist;
  const [initialText] = useState(item.text);
  const editedTextRef = useRef<string>(undefined);
  const [error, setError] = useState<ItemError>();

  const saveText = useCallback(
    () =>
      editedTextRef.current === undefined
        ? undefined
        : renameItem(item.id, editedTextRef.current),
    [item.id, renameItem],
  );

  useEffect(
    () =>
      combineUnsubscribes(
        subscribeToDeactivation(lifecycle, saveText),
        saveText,
      ),
    [lifecycle, saveText],
  );

  function handleChangeText(text: string): void {
    editedTextRef.current = text;
    // Text over the limit is never saved, so report it before the field can close.
    const textError = validateItemText(joinLines(text));
    setError(textError === 'tooLong' ? textError : undefined);
  }

  function handleSubmit(): void {
    const result = saveText();
    setError(result);
    if (result === undefined) {
      onFinished();
    }
  }

  return (
    <View style={styles.field}>
      <TextInput
        autoFocus
        multiline
        submitBehavior="submit"
        enterKeyHint="done"
        aria-label={t('checklist.detail.itemField')}
        defaultValue={initialText}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        onBlur={handleSubmit}
        style={styles.input}
      />
      <ItemErrorText error={error} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flex: 1,
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.md,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.primary,
  },
}));
