import { DAY_MS } from '@nearwell/shared';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { InfiniteData, Query, UseMutationResult } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { cacheStorage } from './cacheStorage';
import { getSessionToken } from '../stores/sessionStore';

/** Raise this when the shape of cached data changes: the app then discards the stored cache. */
const CACHE_FORMAT_VERSION = '1';
const CACHE_MAX_AGE_MS = 30 * DAY_MS;

export type Mutation<Result, Input = void> = UseMutationResult<Result, Error, Input>;

export function createQueryClient(): QueryClient {
  // networkMode "always": the phone's connectivity report can be wrong, so every request is tried,
  // and an edit fails at once instead of being replayed later.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      // The variables of a mutation can hold a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Returns the options that store the current session's query cache. */
export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  const sessionToken = getSessionToken();
  const storage = {
    ...cacheStorage,
    // A throttled write can fire after its session has ended and another has begun.
    setItem: async (key: string, value: string): Promise<void> => {
      if (getSessionToken() === sessionToken) await cacheStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
      // Android cannot read a stored item over 2 MB.
      serializeData: dropLaterPages,
    },
  };
}

/** Returns the data of a paginated query cut to its first page, and any other data unchanged. */
export function dropLaterPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** Unlike the library's default, this keeps the data of a query whose last reload failed. */
function shouldPersistQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS;
  return state.data !== undefined && isRecent && meta?.isPersisted !== false;
}
