const lightColors = {
  background: '#F5F6FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF0F6',
  text: '#1F2637',
  textMuted: '#5B677A',
  border: '#E2E6EF',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryTint: '#ECECFE',
  success: '#047857',
  danger: '#D61F45',
  saturday: '#1D64D8',
  warningSurface: '#FEF3C7',
  onWarningSurface: '#78350F',
  alarmSurface: '#C2410C',
  onAlarmSurface: '#FFFFFF',
  alarmControl: '#9A3412',
  toastSurface: '#1F2637',
  onToastSurface: '#FFFFFF',
  toastAction: '#B4BAFC',
};

export type ColorName = keyof typeof lightColors;

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  formulaReferences: readonly string[];
  /** A `boxShadow` value. The dark theme has none. */
  cardShadow: string | undefined;
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  formulaReferences: ['#0369A1', '#C2410C', '#7E22CE', '#047857'],
  cardShadow: '0px 2px 8px rgba(31, 38, 55, 0.06)',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0E1017',
    surface: '#191C27',
    surfaceMuted: '#242837',
    text: '#EEF0F7',
    textMuted: '#9BA4B8',
    border: '#2A2F40',
    primary: '#8F97FA',
    onPrimary: '#12132B',
    primaryTint: '#25274A',
    success: '#34D399',
    danger: '#FB7185',
    saturday: '#7DB4FC',
    warningSurface: '#3A2A0A',
    onWarningSurface: '#FDE68A',
    alarmSurface: '#C2410C',
    onAlarmSurface: '#FFFFFF',
    alarmControl: '#9A3412',
    toastSurface: '#323850',
    onToastSurface: '#FFFFFF',
    toastAction: '#B4BAFC',
  },
  formulaReferences: ['#7DD3FC', '#FDBA74', '#D8B4FE', '#6EE7B7'],
  cardShadow: undefined,
};

/** The dark theme on pure black, for full-screen displays. */
export const blackTheme: Theme = {
  ...darkTheme,
  colors: { ...darkTheme.colors, background: '#000000' },
};

/** For icons, rings and charts in both themes. They lack the contrast for text. */
export const accents = {
  emerald: '#10B981',
  teal: '#14B8A6',
  orange: '#F97316',
  amber: '#F59E0B',
  rose: '#F43F5E',
  indigo: '#6366F1',
  blue: '#3B82F6',
  violet: '#8B5CF6',
  pink: '#EC4899',
  slate: '#7C8BA5',
  cyan: '#06B6D4',
  sky: '#0EA5E9',
  green: '#22C55E',
  fuchsia: '#D946EF',
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  control: 12,
  card: 16,
  bottomSheet: 24,
  round: 999,
} as const;

export const fontSizes = {
  caption: 13,
  label: 14,
  body: 16,
  heading: 18,
  title: 20,
  display: 26,
} as const;

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Lists and forms are centred at this width on a tablet or in landscape. */
export const MAX_CONTENT_WIDTH = 720;

/** The font scale limit for text in a control that cannot grow, such as a key. */
export const COMPACT_FONT_SCALE = 1.3;
