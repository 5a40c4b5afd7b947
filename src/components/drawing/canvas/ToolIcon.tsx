import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import type { CanvasTool } from '../../../domain/drawing/tools';

type ToolIconProps = {
  tool: CanvasTool;
  tipColor: string;
  isSelected: boolean;
};

const SHAPES: Record<CanvasTool, { body: string; tip: string }> = {
  pen: {
    body: 'M12 20V4q0-2 2-2h4q2 0 2 2v16zM12 7h8',
    tip: 'M12 20h8l-4 10z',
  },
  marker: {
    body: 'M10.5 17V4q0-2 2-2h7q2 0 2 2v13l-2 5h-7zM10.5 16h11',
    tip: 'M12.5 22h7v4l-7 4z',
  },
  eraser: {
    body: 'M9.5 18V6q0-2 2-2h9q2 0 2 2v12z',
    tip: 'M9.5 18h13v7q0 3-3 3h-7q-3 0-3-3z',
  },
};

/** Ionicons has no marker or eraser. The tip shows the tool's colour. */
export function ToolIcon({
  tool,
  tipColor,
  isSelected,
}: ToolIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={32} height={32} viewBox="0 0 32 32">
      <G
        transform="rotate(45 16 16)"
        stroke={isSelected ? colors.primary : colors.textMuted}
        strokeWidth={1.5}
        strokeLinejoin="round"
      >
        <Path d={SHAPES[tool].body} fill={colors.surface} />
        <Path d={SHAPES[tool].tip} fill={tipColor} />
      </G>
    </Svg>
  );
}
