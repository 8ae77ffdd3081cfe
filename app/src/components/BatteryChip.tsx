import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import { isBatteryLow } from '../domain/deviceStatus';

/** One icon per 20% of charge. */
const LEVEL_ICONS: IconName[] = [
  'battery-alert',
  'battery-2-bar',
  'battery-4-bar',
  'battery-5-bar',
  'battery-6-bar',
];

export function BatteryChip({ batteryPct }: { batteryPct: number | null }): ReactElement | null {
  const { t } = useTranslation();
  if (batteryPct === null) return null;

  const isLow = isBatteryLow(batteryPct);
  return (
    <Chip
      icon={LEVEL_ICONS[Math.floor(batteryPct / 20)] ?? 'battery-full'}
      tone={isLow ? 'warning' : 'neutral'}
      text={`${batteryPct}%`}
      label={t(isLow ? 'common.status.batteryLow' : 'common.status.battery', { batteryPct })}
    />
  );
}
