import { EMERGENCY_TYPES, isEmergencyType } from '@nearwell/shared';
import type { Alert, AlertPage, AlertState } from '@nearwell/shared';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import {
  queryOptions,
  useInfiniteQuery,
  useIsRestoring,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { getDeviceKey, invalidateDevice, POLL_INTERVAL_MS } from './devices';
import { dropLaterPages } from './queryClient';
import type { Mutation } from './queryClient';
import { acknowledgeAlert, getAlert, listAlerts } from '../api/endpoints/alerts';
import type { AlertQuery } from '../api/endpoints/alerts';

export const ALERT_FILTERS = ['all', 'open', 'emergencies'] as const;
export type AlertFilter = (typeof ALERT_FILTERS)[number];

const UNRESOLVED_STATES: readonly AlertState[] = ['pending', 'open'];

const FILTER_QUERIES: Record<AlertFilter, AlertQuery> = {
  all: {},
  open: { states: UNRESOLVED_STATES },
  emergencies: { types: EMERGENCY_TYPES },
};

const DETAIL_POLL_INTERVALS_MS: Record<AlertState, number | false> = {
  pending: 1000,
  open: 3000,
  acknowledged: false,
  cancelled: false,
};

const emergenciesQuery = queryOptions({
  queryKey: ['emergencies'],
  queryFn: async ({ signal }) => {
    const { items } = await listAlerts(
      { states: UNRESOLVED_STATES, types: EMERGENCY_TYPES },
      signal,
    );
    return items;
  },
});

export function isUnresolved(alert: Alert): boolean {
  return UNRESOLVED_STATES.includes(alert.state);
}

export function isActiveEmergency(alert: Alert): boolean {
  return isEmergencyType(alert.type) && isUnresolved(alert);
}

/** Polls the pending and open SOS and fall alerts of all devices. The app has one such poll. */
export function useEmergencyPoll(): UseQueryResult<Alert[]> {
  return useQuery({ ...emergenciesQuery, refetchInterval: POLL_INTERVAL_MS });
}

/** Returns the latest result of `useEmergencyPoll`, newest first. */
export function useEmergencies(): Alert[] {
  return useQuery({ ...emergenciesQuery, enabled: false }).data ?? [];
}

export function useDeviceEmergencies(deviceId: string): Alert[] {
  return useEmergencies().filter((alert) => alert.deviceId === deviceId);
}

export function useOtherEmergencies(alertId: string): Alert[] {
  return useEmergencies().filter((alert) => alert.id !== alertId);
}

/** Returns whether the last completed emergency poll failed. */
export function useHasEmergencyPollFailed(): boolean {
  // A query without data clears `isError` at the start of each poll, which would flicker.
  const { isFetched, isSuccess } = useQuery({ ...emergenciesQuery, enabled: false });
  return isFetched && !isSuccess;
}

export function useAlertList(
  deviceId: string,
  filter: AlertFilter,
): UseInfiniteQueryResult<Alert[]> {
  return useInfiniteQuery({
    queryKey: getDeviceKey(deviceId, 'alerts', 'list', filter),
    queryFn: ({ pageParam, signal }) =>
      listAlerts({ ...FILTER_QUERIES[filter], deviceId, cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Like `useAlertList`, but drops the pages that the Alerts tab loaded, so that a poll is one request. */
export function useLatestAlerts(deviceId: string): UseInfiniteQueryResult<Alert[]> {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const queryKey = getDeviceKey(deviceId, 'alerts', 'list', 'all');
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
      queryClient.setQueryData(queryKey, dropLaterPages, { updatedAt });
    }, [queryClient, deviceId]),
  );
  return useAlertList(deviceId, 'all');
}

/** Starts from the copy in any cached list, so that the screen opens at once, and offline. */
export function useAlert(deviceId: string, alertId: string): UseQueryResult<Alert> {
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  useFocusEffect(
    useCallback(() => {
      // `initialData` is ignored once an earlier visit has cached the alert.
      if (!isRestoringCache) storeNewerListedAlert(queryClient, deviceId, alertId);
    }, [queryClient, deviceId, alertId, isRestoringCache]),
  );
  return useQuery({
    queryKey: getAlertKey(deviceId, alertId),
    queryFn: async ({ signal }) => {
      const alert = await getAlert(alertId, signal);
      storeInEmergencies(queryClient, alert);
      return alert;
    },
    initialData: () => findListedAlert(queryClient, deviceId, alertId)?.alert,
    initialDataUpdatedAt: () => findListedAlert(queryClient, deviceId, alertId)?.dataUpdatedAt,
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => DETAIL_POLL_INTERVALS_MS[state.data?.state ?? 'open'],
  });
}

export function useAcknowledgeAlert({ id, deviceId }: Alert): Mutation<Alert> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => acknowledgeAlert(id),
    onSuccess: (alert) => {
      queryClient.setQueryData(getAlertKey(deviceId, id), alert);
      storeInEmergencies(queryClient, alert);
      invalidateAlerts(queryClient, deviceId);
    },
  });
}

/** Reloads all that shows a device's alerts. */
export function invalidateAlerts(queryClient: QueryClient, deviceId: string): void {
  void queryClient.invalidateQueries(emergenciesQuery);
  void queryClient.invalidateQueries({ queryKey: getDeviceKey(deviceId, 'alerts') });
  void invalidateDevice(queryClient, deviceId);
}

/** Returns whether `alertId` was pending or open at the last emergency poll. */
export function isCachedEmergency(queryClient: QueryClient, alertId: string | undefined): boolean {
  const emergencies = queryClient.getQueryData(emergenciesQuery.queryKey) ?? [];
  return emergencies.some(({ id }) => id === alertId);
}

function getAlertKey(deviceId: string, alertId: string): QueryKey {
  return getDeviceKey(deviceId, 'alerts', 'detail', alertId);
}

function flattenPages({ pages }: InfiniteData<AlertPage>): Alert[] {
  return pages.flatMap((page) => page.items);
}

function storeInEmergencies(queryClient: QueryClient, alert: Alert): void {
  const { queryKey } = emergenciesQuery;
  const listedAlert = queryClient.getQueryData(queryKey)?.find(({ id }) => id === alert.id);
  // Every write restarts the poll's timer, so writing an unchanged state would starve the poll.
  if (!listedAlert || listedAlert.state === alert.state) return;
  queryClient.setQueryData(queryKey, (emergencies) =>
    emergencies
      ?.map((listed) => (listed.id === alert.id ? alert : listed))
      .filter(isActiveEmergency),
  );
}

function storeNewerListedAlert(queryClient: QueryClient, deviceId: string, alertId: string): void {
  const queryKey = getAlertKey(deviceId, alertId);
  const listed = findListedAlert(queryClient, deviceId, alertId);
  const cachedUpdatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  if (listed && listed.dataUpdatedAt > cachedUpdatedAt) {
    queryClient.setQueryData(queryKey, listed.alert, { updatedAt: listed.dataUpdatedAt });
  }
}

function findListedAlert(
  queryClient: QueryClient,
  deviceId: string,
  alertId: string,
): { alert: Alert; dataUpdatedAt: number } | undefined {
  const lists = queryClient
    .getQueriesData<InfiniteData<AlertPage>>({ queryKey: getDeviceKey(deviceId, 'alerts', 'list') })
    .map(([queryKey, data]) => ({ queryKey, alerts: data && flattenPages(data) }));
  const { queryKey: emergenciesKey } = emergenciesQuery;
  lists.push({ queryKey: emergenciesKey, alerts: queryClient.getQueryData(emergenciesKey) });

  const copies = lists.flatMap(({ queryKey, alerts }) => {
    const alert = alerts?.find(({ id }) => id === alertId);
    const dataUpdatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return alert ? [{ alert, dataUpdatedAt }] : [];
  });
  return copies.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}
