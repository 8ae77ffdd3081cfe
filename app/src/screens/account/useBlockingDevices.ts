import type { Device } from '@nearwell/shared';
import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';

import { POLL_INTERVAL_MS, useDevices } from '../../queries/devices';
import { getMembersQuery } from '../../queries/members';

export interface BlockingDevice {
  device: Device;
  memberNames: string[];
}

/** Returns the devices that block the account's deletion: it owns them, and they have members. */
export function useBlockingDevices(): { blockingDevices: BlockingDevice[]; isLoading: boolean } {
  const isFocused = useIsFocused();
  const ownedDevices = useDevices().data?.filter(({ role }) => role === 'owner') ?? [];
  const memberQueries = useQueries({
    queries: ownedDevices.map(({ id }) => ({
      ...getMembersQuery(id),
      enabled: isFocused,
      refetchInterval: POLL_INTERVAL_MS,
    })),
  });

  const blockingDevices = ownedDevices
    .map((device, index) => ({
      device,
      memberNames: (memberQueries[index]?.data ?? [])
        .filter(({ role, status }) => role === 'member' && status === 'active')
        .flatMap(({ displayName }) => displayName ?? []),
    }))
    .filter(({ memberNames }) => memberNames.length > 0);

  return { blockingDevices, isLoading: memberQueries.some(({ isFetched }) => !isFetched) };
}
