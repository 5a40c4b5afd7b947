import { useMemo, type ReactElement } from 'react';
import { createExcerpt } from '../../domain/search/excerpt';
import { createStylesHook } from '../../context/ThemeContext';
import { Text, type TextProps } from '../common';

type ExcerptTextProps = Omit<TextProps, 'children'> & {
  text: string;
  query: string;
};

/** Two lines of `text` that include the first match of `query`, with every match highlighted. */
export function ExcerptText({
  text,
  query,
  ...textProps
}: ExcerptTextProps): ReactElement {
  const styles = useStyles();
  const segments = useMemo(() => createExcerpt(text, query), [text, query]);
  return (
    <Text numberOfLines={2} {...textProps}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            variant={textProps.variant}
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
  match: { backgroundColor: colors.warningSurface },
}));
