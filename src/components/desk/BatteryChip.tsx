import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COMPACT_FONT_SCALE, type ColorName } from '../../constants/theme';
import { useBatteryStatus } from '../../hooks/desk/useBatteryStatus';
import type { IconName } from '../../types/icon';
import { Icon, Text } from '../common';
import { DeskChip } from './DeskChip';

export function BatteryChip(): ReactElement | null {
  const { t } = useTranslation();
  const status = useBatteryStatus();
  if (status?.level === undefined) {
    return null;
  }
  const percent = Math.round(status.level * 100);
  return (
    <DeskChip
      label={t(status.isCharging ? 'desk.batteryCharging' : 'desk.battery', {
        percent,
      })}
    >
      <Icon {...getBatteryIcon(percent, status.isCharging)} />
      <Text
        weight="semibold"
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {percent}%
      </Text>
    </DeskChip>
  );
}

function getBatteryIcon(
  percent: number,
  isCharging: boolean,
): { name: IconName; color: ColorName } {
  if (isCharging) {
    return { name: 'battery-charging', color: 'success' };
  }
  if (percent <= 20) {
    return { name: 'battery-dead', color: 'danger' };
  }
  return {
    name: percent < 80 ? 'battery-half' : 'battery-full',
    color: 'text',
  };
}
