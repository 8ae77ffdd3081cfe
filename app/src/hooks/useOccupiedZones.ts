import { describePosition } from '@nearwell/shared';
import type { Zone } from '@nearwell/shared';
import { useMemo } from 'react';

import { useCurrentDevice } from './useCurrentDevice';
import { useIsUpToDate } from './useIsUpToDate';
import { useServerNow } from './useNow';
import { hasLivePosition } from '../domain/deviceStatus';
import { useDeviceUpdatedAt } from '../queries/devices';

/**
 * Returns the zones that the wearer is in now, smallest first. That is an all-clear, so it takes a
 * live, accurate fix from a recent poll. A zone's `lastInside` can be hours old.
 */
export function useOccupiedZones(zones: readonly Zone[]): Zone[] {
  const device = useCurrentDevice();
  const isUpToDate = useIsUpToDate(useDeviceUpdatedAt(device.id));
  const isLive = hasLivePosition(device, useServerNow());
  const fix = isUpToDate && isLive ? device.lastFix : null;

  return useMemo(() => {
    if (!fix) return [];
    return zones
      .filter((zone) => describePosition(fix, [zone]).kind === 'in_zone')
      .sort((first, second) => first.radiusM - second.radiusM);
  }, [zones, fix]);
}
