import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import {
  getRenameError,
  type RenameStore,
} from '../../../stores/checklist/renameStore';
import type { ChecklistItem } from '../../../types/checklist';
import { TextInput } from '../../common';
import { ItemErrorText } from './ItemErrorText';

type ItemRenameFieldProps = { item: ChecklistItem; renameStore: RenameStore };

export function ItemRenameField({
  item,
  renameStore: { state, changeText, closeField },
}: ItemRenameFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [initialText] = useState(state.getState().text ?? item.text);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const textError = useStore(state, getRenameError);
  // The field is briefly blank while the user replaces its text.
  const error = textError === 'blank' && !hasSubmitted ? undefined : textError;

  function handleSubmit(): void {
    if (getRenameError(state.getState())) {
      setHasSubmitted(true);
    } else {
      closeField(item.id);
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
        onChangeText={changeText}
        onSubmitEditing={handleSubmit}
        onBlur={() => closeField(item.id)}
        style={[styles.input, error && styles.invalidInput]}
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
  invalidInput: { borderColor: colors.danger },
}));
