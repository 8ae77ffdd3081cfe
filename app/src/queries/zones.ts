import { MINUTE_MS } from '@nearwell/shared';
import type { Zone, ZoneInput } from '@nearwell/shared';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, QueryKey, UseQueryResult } from '@tanstack/react-query';

import { getDeviceKey, invalidateDevice } from './devices';
import { removeFromList, storeInList } from './listCache';
import type { Mutation } from './queryClient';
import { invalidateRules } from './rules';
import { createZone, deleteZone, listZones, updateZone } from '../api/endpoints/zones';

/** Polls slowly, because only another caregiver's edit changes what the app shows of a zone. */
export function useZones(deviceId: string): UseQueryResult<Zone[]> {
  return useQuery({
    queryKey: getZonesKey(deviceId),
    queryFn: ({ signal }) => listZones(deviceId, signal),
    enabled: useIsFocused(),
    refetchInterval: MINUTE_MS,
  });
}

/** Creates a zone when `zoneId` is undefined. */
export function useSaveZone(
  deviceId: string,
  zoneId: string | undefined,
): Mutation<Zone, ZoneInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: ZoneInput) =>
      zoneId ? updateZone(deviceId, zoneId, input) : createZone(deviceId, input),
    onSuccess: (zone) => storeInList(queryClient, getZonesKey(deviceId), zone),
    onSettled: () => invalidateZones(queryClient, deviceId),
  });
}

/** The mutation takes the zone's id. */
export function useDeleteZone(deviceId: string): Mutation<void, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (zoneId: string) => deleteZone(deviceId, zoneId),
    onSuccess: (_result, zoneId) => removeFromList(queryClient, getZonesKey(deviceId), zoneId),
    onSettled: () => invalidateZones(queryClient, deviceId),
  });
}

/** Also reloads what depends on the zones: the rules, and the device's position in words. */
function invalidateZones(queryClient: QueryClient, deviceId: string): void {
  void queryClient.invalidateQueries({ queryKey: getZonesKey(deviceId) });
  invalidateRules(queryClient, deviceId);
  void invalidateDevice(queryClient, deviceId);
}

function getZonesKey(deviceId: string): QueryKey {
  return getDeviceKey(deviceId, 'zones');
}
