import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { useStores } from '../../../context/StoresContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { hasLineBreak, type ItemError } from '../../../domain/checklist';
import { useDraftText } from '../../../hooks/useDraftText';
import {
  BottomBar,
  DiscardGuard,
  IconButton,
  TextInput,
  type TextInputHandle,
} from '../../common';
import { ItemErrorText } from './ItemErrorText';

type AddItemBarProps = { checklistId: string; onAdded: () => void };

export function AddItemBar({
  checklistId,
  onAdded,
}: AddItemBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useStores().checklist;
  const inputRef = useRef<TextInputHandle>(null);
  const [draftText, setDraftText] = useDraftText(
    `checklist/${checklistId}/add`,
  );
  const [initialText] = useState(draftText);
  // A second tap on Add can arrive before `draftText` has rendered.
  const textRef = useRef(draftText);
  const [error, setError] = useState<ItemError>();
  const [clearCount, setClearCount] = useState(0);

  // The native input ignores clear() until React has rendered its latest change event.
  useEffect(() => {
    if (clearCount > 0) {
      inputRef.current?.clear();
    }
  }, [clearCount]);

  function setText(text: string): void {
    textRef.current = text;
    setDraftText(text);
  }

  function submitText(): void {
    const addError = store.addItems(checklistId, textRef.current);
    setError(addError);
    if (addError === undefined || addError === 'blank') {
      setText('');
      setClearCount(count => count + 1);
    }
    if (addError === undefined) {
      onAdded();
    }
  }

  function handleChangeText(text: string): void {
    const isPastedList = hasLineBreak(text) && !hasLineBreak(textRef.current);
    setText(text);
    setError(undefined);
    if (isPastedList) {
      submitText();
    }
  }

  return (
    <BottomBar>
      <View style={styles.content}>
        <ItemErrorText error={error} />
        <View style={styles.controls}>
          {/* A single-line input would drop the line breaks of pasted text. */}
          <TextInput
            ref={inputRef}
            multiline
            submitBehavior="submit"
            enterKeyHint="next"
            aria-label={t('checklist.detail.addField')}
            placeholder={t('checklist.detail.addField')}
            defaultValue={initialText}
            onChangeText={handleChangeText}
            onSubmitEditing={submitText}
            style={styles.input}
          />
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('common.add')}
            onPress={submitText}
          />
        </View>
      </View>
      <DiscardGuard hasUnsavedInput={draftText.trim() !== ''} />
    </BottomBar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flex: 1, gap: 6 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 104,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
