import type { Device } from '@nearwell/shared';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { readCachedDay, writeCachedDay } from './dayCache';
import { getDeviceKey } from './devices';
import { listFixes } from '../api/endpoints/fixes';
import { isTrackComplete } from '../domain/history/dayHistory';
import type { Day } from '../domain/history/days';
import { toTrackPoint } from '../domain/history/track';
import type { DayTrack } from '../domain/history/track';
import { useServerClockStore } from '../stores/serverClockStore';

/** Half the shortest position interval. Each response holds the whole day. */
const DAY_POLL_INTERVAL_MS = 30_000;

interface DayTrackQuery {
  data: DayTrack | undefined;
  /** The phone's time at which `data` was received, or 0. */
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Polls a day until it is complete. Until the server answers, `data` is the copy on this phone. */
export function useDayTrack(device: Device, day: Day): DayTrackQuery {
  const { id, timeZone } = device;
  const clockOffsetMs = useServerClockStore(({ offsetMs }) => offsetMs);

  const cacheQuery = useQuery({
    queryKey: getDeviceKey(id, 'cachedFixes', timeZone, day),
    queryFn: () => readCachedDay(device, day),
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
  const serverQuery = useQuery({
    queryKey: getDeviceKey(id, 'fixes', timeZone, day),
    queryFn: ({ signal }) => loadDayTrack(device, day, signal),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data && isTrackComplete(state.data, day, timeZone) ? false : DAY_POLL_INTERVAL_MS,
    meta: { isPersisted: false },
  });

  const data = serverQuery.data ?? cacheQuery.data ?? undefined;
  return {
    data,
    dataUpdatedAt: data ? data.loadedAtMs - clockOffsetMs : 0,
    error: cacheQuery.isPending ? null : serverQuery.error,
    refetch: serverQuery.refetch,
  };
}

async function loadDayTrack(device: Device, day: Day, signal: AbortSignal): Promise<DayTrack> {
  const requestedAtMs = Date.now();
  const fixes = await listFixes(device.id, day, signal);
  // The request's time, because a response can wait overnight for a suspended app.
  const loadedAtMs = requestedAtMs + useServerClockStore.getState().offsetMs;
  const track = { points: fixes.map(toTrackPoint), loadedAtMs };
  void writeCachedDay(device, day, track);
  return track;
}
