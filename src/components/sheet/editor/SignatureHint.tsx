import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  fontWeights,
  spacing,
} from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import type { Draft } from '../../../domain/sheet/editing/draft';
import { findOpenCall } from '../../../domain/sheet/editing/draftFunctions';
import { Text } from '../../common';

type SignatureHintProps = { draft: Draft };

const SEPARATOR = ', ';

/** The arguments of the function at the caret, with the current one highlighted. */
export function SignatureHint({
  draft,
}: SignatureHintProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const call = findOpenCall(draft);
  if (!call) {
    return null;
  }
  const argumentNames = t(`formula.arguments.${call.name}`).split(SEPARATOR);
  const currentIndex = Math.min(call.argumentIndex, argumentNames.length - 1);
  return (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.hint}
    >
      {call.name}(
      {argumentNames.map((argumentName, index) => (
        <Fragment key={index}>
          {index > 0 && SEPARATOR}
          <NativeText style={index === currentIndex && styles.currentArgument}>
            {argumentName}
          </NativeText>
        </Fragment>
      ))}
      )
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hint: { paddingHorizontal: spacing.sm, paddingBottom: 6 },
  currentArgument: { fontWeight: fontWeights.bold, color: colors.primary },
}));
