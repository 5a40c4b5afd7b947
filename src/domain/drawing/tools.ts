import type { Brush } from '../../types/drawing';

export const CANVAS_TOOLS = ['pen', 'marker', 'eraser'] as const;

export type CanvasTool = (typeof CANVAS_TOOLS)[number];

export const WIDTH_NAMES = ['thin', 'medium', 'thick'] as const;

export type WidthName = (typeof WIDTH_NAMES)[number];

/** In page coordinates. */
export const TOOL_WIDTHS: Record<CanvasTool, Record<WidthName, number>> = {
  pen: { thin: 3, medium: 5, thick: 10 },
  marker: { thin: 14, medium: 26, thick: 44 },
  eraser: { thin: 12, medium: 32, thick: 72 },
};

export const INK_OPACITIES: Record<Brush['tool'], number> = {
  pen: 1,
  marker: 0.35,
};

/** The page is white in both themes, so that ink keeps its colour. */
export const PAGE_COLOR = '#FFFFFF';

export const INK_COLORS = {
  black: '#1F2637',
  blue: '#2563EB',
  red: '#DC2626',
  orange: '#F97316',
  yellow: '#FACC15',
  green: '#16A34A',
  purple: '#7C3AED',
  pink: '#EC4899',
} as const;

export type InkColorName = keyof typeof INK_COLORS;

export const INK_COLOR_NAMES = Object.keys(INK_COLORS) as InkColorName[];
