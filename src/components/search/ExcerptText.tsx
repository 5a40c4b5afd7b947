import { useMemo, type ReactElement } from 'react';
import { createStylesHook } from '../../context/ThemeContext';
import { createExcerpt } from '../../domain/search/excerpt';
import { Text } from '../common';

type ExcerptTextProps = {
  variant: 'title' | 'body';
  text: string;
  query: string;
};

const TEXT_PROPS = {
  title: { variant: 'body', weight: 'semibold' },
  body: { variant: 'label', color: 'textMuted' },
} as const;

/** Two lines of `text` that include the first match of `query`, with every match highlighted. */
export function ExcerptText({
  variant,
  text,
  query,
}: ExcerptTextProps): ReactElement | null {
  const styles = useStyles();
  const segments = useMemo(() => createExcerpt(text, query), [text, query]);
  if (text.trim() === '') {
    return null;
  }
  return (
    <Text {...TEXT_PROPS[variant]} numberOfLines={2} style={styles[variant]}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            {...TEXT_PROPS[variant]}
            weight="semibold"
            color="onWarningSurface"
            style={styles.match}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  title: { flexShrink: 1 },
  body: { lineHeight: 20 },
  match: { backgroundColor: colors.warningSurface },
}));
