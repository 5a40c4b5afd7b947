import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useTheme } from '../../context/ThemeContext';

export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();
  const textColors = { text: colors.text, mutedText: colors.textMuted };
  return {
    ...textColors,
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.border,
    tooltip: {
      ...textColors,
      background: colors.surface,
      border: colors.border,
    },
  };
}
