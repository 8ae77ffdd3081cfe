import { DAY_MS } from '@nearwell/shared';
import type { Device } from '@nearwell/shared';
import { z } from 'zod';

import { cacheStorage, getDeviceStoragePrefix } from './cacheStorage';
import type { Day } from '../domain/history/days';
import type { DayTrack } from '../domain/history/track';

/** A quarter of the 6 MB that Android allows for all of AsyncStorage: about 25 days of 1,440 fixes. */
const MAX_TOTAL_BYTES = 1_500_000;
const MAX_AGE_MS = 30 * DAY_MS;
/** About a meter. */
const COORDINATE_DECIMAL_COUNT = 5;
/** Lists the stored days of all devices, last viewed first. */
const INDEX_KEY = 'dayIndex';

const indexSchema = z.array(
  z.object({ key: z.string(), sizeBytes: z.number(), storedAtMs: z.number() }),
);

const storedTrackSchema = z.object({
  loadedAtMs: z.number(),
  /** Each is [atMs, lat, lng, accuracyM, moving]. */
  rows: z.array(z.tuple([z.number(), z.number(), z.number(), z.number(), z.boolean().nullable()])),
});

type CachedDevice = Pick<Device, 'id' | 'timeZone'>;

let lastWrite = Promise.resolve();

export async function readCachedDay(device: CachedDevice, day: Day): Promise<DayTrack | null> {
  const stored = await readItem(getDayKey(device, day), storedTrackSchema);
  if (!stored) return null;
  return {
    loadedAtMs: stored.loadedAtMs,
    points: stored.rows.map(([atMs, lat, lng, accuracyM, moving]) => ({
      atMs,
      lat,
      lng,
      accuracyM,
      moving,
    })),
  };
}

/** Never rejects: a day that cannot be stored is only unavailable offline. */
export function writeCachedDay(device: CachedDevice, day: Day, track: DayTrack): Promise<void> {
  // Each write reads and replaces the index, so writes run one at a time.
  lastWrite = lastWrite
    .then(() => storeWithEviction(getDayKey(device, day), serializeTrack(track)))
    .catch(() => undefined);
  return lastWrite;
}

/** In another time zone the same day has other fixes. */
function getDayKey({ id, timeZone }: CachedDevice, day: Day): string {
  return `${getDeviceStoragePrefix(id)}day:${timeZone}:${day}`;
}

function serializeTrack({ points, loadedAtMs }: DayTrack): string {
  const stored: z.infer<typeof storedTrackSchema> = {
    loadedAtMs,
    rows: points.map(({ atMs, lat, lng, accuracyM, moving }) => [
      atMs,
      Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
      Number(lng.toFixed(COORDINATE_DECIMAL_COUNT)),
      Math.ceil(accuracyM),
      moving,
    ]),
  };
  return JSON.stringify(stored);
}

async function storeWithEviction(key: string, json: string): Promise<void> {
  const newEntry = { key, sizeBytes: key.length + json.length, storedAtMs: Date.now() };
  if (newEntry.sizeBytes > MAX_TOTAL_BYTES) return;

  const storedEntries = (await readItem(INDEX_KEY, indexSchema)) ?? [];
  const entries = [newEntry];
  let totalBytes = newEntry.sizeBytes;
  for (const entry of storedEntries.filter((stored) => stored.key !== key)) {
    totalBytes += entry.sizeBytes;
    const isExpired = newEntry.storedAtMs - entry.storedAtMs > MAX_AGE_MS;
    if (isExpired || totalBytes > MAX_TOTAL_BYTES) await cacheStorage.removeItem(entry.key);
    else entries.push(entry);
  }

  // In this order an interruption leaves no item that the index does not list.
  await cacheStorage.setItem(INDEX_KEY, JSON.stringify(entries));
  await cacheStorage.setItem(key, json);
}

/** Returns null for an item that is missing, unreadable or in another format. */
async function readItem<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    const json = await cacheStorage.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
