import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import type { ScanDraft } from '../../hooks/ocr/useScanDraft';
import { useTextActions } from '../../hooks/useTextActions';
import { countCharacters } from '../../utils/text';
import { IconButton, Text, TextInput } from '../common';

type ScanTextInputProps = { draft: ScanDraft; hasToolbar: boolean };

export function ScanTextInput({
  draft: { text, isBlank, setText },
  hasToolbar,
}: ScanTextInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyText, shareText } = useTextActions();
  const [initialText] = useState(text);
  return (
    <>
      {hasToolbar && (
        <View style={styles.toolbar}>
          <Text
            isTabular
            variant="label"
            weight="medium"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.characterCount}
          >
            {t('memo.characterCount', { count: countCharacters(text) })}
          </Text>
          <IconButton
            icon="copy-outline"
            variant="link"
            label={t('common.copy')}
            isDisabled={isBlank}
            onPress={() => copyText(text)}
          />
          <IconButton
            icon="share-outline"
            variant="link"
            label={t('common.share')}
            isDisabled={isBlank}
            onPress={() => shareText(text)}
          />
        </View>
      )}
      <TextInput
        multiline
        aria-label={t('ocr.text')}
        placeholder={t('ocr.text')}
        defaultValue={initialText}
        onChangeText={setText}
        style={styles.input}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  characterCount: { flex: 1 },
  input: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    lineHeight: 25,
    textAlignVertical: 'top',
  },
}));
