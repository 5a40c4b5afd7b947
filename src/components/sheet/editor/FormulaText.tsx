import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { listColoredReferences } from '../../../domain/sheet/editing/draftReferences';
import { Text, type TextProps } from '../../common';

type FormulaTextProps = TextProps & { input: string };

/** A cell's raw input, with each reference in the colour of its outline on the grid. */
export function FormulaText({
  input,
  ...textProps
}: FormulaTextProps): ReactElement {
  const { formulaReferences } = useTheme();
  const spans = listColoredReferences(input, formulaReferences.length);
  return (
    <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...textProps}>
      {input.slice(0, spans[0]?.start)}
      {spans.map(({ start, end, colorIndex }, index) => (
        <Fragment key={start}>
          <NativeText style={{ color: formulaReferences[colorIndex] }}>
            {input.slice(start, end)}
          </NativeText>
          {input.slice(end, spans[index + 1]?.start)}
        </Fragment>
      ))}
    </Text>
  );
}
