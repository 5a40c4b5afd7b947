import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  fontSizes,
  fontWeights,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import type { MemoEditorController } from '../../hooks/memo/useMemoEditor';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { formatDate } from '../../utils/formatting';
import { countCharacters } from '../../utils/text';
import { Card, Text, TextInput, type TextInputHandle } from '../common';

type MemoInputsProps = { editor: MemoEditorController };

export function MemoInputs({ editor }: MemoInputsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const isLandscape = useIsLandscape();
  const bodyRef = useRef<TextInputHandle>(null);
  const { text, inputDefaults, lengthError, loadedVersion, savedVersion } =
    editor;
  return (
    <View style={[contentStyle, styles.fill]}>
      <Card key={inputDefaults.revision} variant="flush" style={styles.fill}>
        <View style={[styles.header, isLandscape && styles.inlineHeader]}>
          <TextInput
            aria-label={t('memo.title')}
            placeholder={t('memo.title')}
            defaultValue={inputDefaults.text.title}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => bodyRef.current?.focus()}
            onChangeText={title => editor.changeField('title', title)}
            onFocus={editor.handleInputFocus}
            onBlur={editor.handleInputBlur}
            style={[styles.title, isLandscape && styles.fill]}
          />
          <Text
            isTabular
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {savedVersion &&
              `${formatDate(savedVersion.updatedAt, 'dateTime')} · `}
            {t('memo.characterCount', { count: countCharacters(text.body) })}
          </Text>
        </View>
        <TextInput
          ref={bodyRef}
          multiline
          aria-label={t('memo.body')}
          placeholder={t('memo.bodyPlaceholder')}
          defaultValue={inputDefaults.text.body}
          autoFocus={!loadedVersion && !lengthError}
          onChangeText={body => editor.changeField('body', body)}
          onFocus={editor.handleInputFocus}
          onBlur={editor.handleInputBlur}
          style={styles.body}
        />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  header: {
    marginHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  // One row leaves the body some height above a landscape keyboard.
  inlineHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 0,
    paddingBottom: 0,
  },
  title: {
    minHeight: MIN_TOUCH_SIZE,
    fontSize: fontSizes.title,
    fontWeight: fontWeights.bold,
  },
  body: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 25,
    textAlignVertical: 'top',
  },
}));
