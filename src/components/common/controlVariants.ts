import type { ColorName } from '../../constants/theme';

type ControlColors = {
  background: ColorName | undefined;
  foreground: ColorName;
};

export type ControlVariant =
  | 'primary'
  | 'tinted'
  | 'surface'
  | 'muted'
  | 'danger'
  | 'link'
  | 'plain'
  | 'alarm'
  | 'onAlarm';

/** The colours of buttons, icon buttons, chips and keys. */
export const CONTROL_VARIANTS: Record<ControlVariant, ControlColors> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'text' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  link: { background: undefined, foreground: 'primary' },
  plain: { background: undefined, foreground: 'text' },
  alarm: { background: 'alarmControl', foreground: 'onAlarmSurface' },
  onAlarm: { background: 'onAlarmSurface', foreground: 'alarmControl' },
};
