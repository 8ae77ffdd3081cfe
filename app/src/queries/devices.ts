import type {
  ClaimRequest,
  Device,
  DeviceUpdate,
  InviteAcceptance,
  UnpairRequest,
} from '@nearwell/shared';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, QueryKey, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { clearCacheStorage, getDeviceStoragePrefix } from './cacheStorage';
import type { Mutation } from './queryClient';
import {
  acceptInvite,
  claimDevice,
  getLatestDevice,
  listDevices,
  unpairDevice,
  updateDevice,
} from '../api/endpoints/devices';

export const POLL_INTERVAL_MS = 10_000;

const DEVICE_LIST_KEY = ['devices'];

/** Every query about one device has a key from here, so that `evictDevice` finds them all. */
export function getDeviceKey(deviceId: string, ...parts: string[]): QueryKey {
  return ['device', deviceId, ...parts];
}

export function useDevices(): UseQueryResult<Device[]> {
  return useQuery({
    queryKey: DEVICE_LIST_KEY,
    queryFn: ({ client, signal }) => loadDevices(client, signal),
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useDevice(deviceId: string): UseQueryResult<Device> {
  return useQuery({
    ...getDeviceQuery(deviceId),
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Returns the phone's time at which `useDevice` last received the device. */
export function useDeviceUpdatedAt(deviceId: string): number {
  return useQuery({ ...getDeviceQuery(deviceId), enabled: false }).dataUpdatedAt;
}

/** Returns a mutation whose response is the changed device, and shows that device everywhere. */
export function useDeviceMutation<Input>(
  mutationFn: (input: Input) => Promise<Device>,
): Mutation<Device, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (device) => {
      const queryKey = getDeviceKey(device.id, 'latest');
      // A poll that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, device);
      storeInDeviceList(queryClient, device);
    },
  });
}

export function useClaimDevice(): Mutation<Device, ClaimRequest> {
  return useDeviceMutation(claimDevice);
}

export function useAcceptInvite(): Mutation<Device, InviteAcceptance> {
  return useDeviceMutation(acceptInvite);
}

export function useUpdateDevice(deviceId: string): Mutation<Device, DeviceUpdate> {
  return useDeviceMutation((update: DeviceUpdate) => updateDevice(deviceId, update));
}

/** The caller evicts the device as it leaves the device's screens, which still need its data. */
export function useUnpairDevice(deviceId: string): Mutation<void, UnpairRequest> {
  return useMutation({ mutationFn: (request: UnpairRequest) => unpairDevice(deviceId, request) });
}

/** Reloads a device after a change that affects its derived fields. */
export async function invalidateDevice(queryClient: QueryClient, deviceId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: getDeviceKey(deviceId, 'latest') }),
    queryClient.invalidateQueries({ queryKey: DEVICE_LIST_KEY }),
  ]);
}

/** Removes all that is cached about a device to which the account has lost access. */
export function evictDevice(queryClient: QueryClient, deviceId: string): Promise<void> {
  updateDeviceList(queryClient, (devices) => devices.filter(({ id }) => id !== deviceId));
  queryClient.removeQueries({ queryKey: getDeviceKey(deviceId) });
  return clearCacheStorage(getDeviceStoragePrefix(deviceId));
}

function getDeviceQuery(deviceId: string): UseQueryOptions<Device> {
  return {
    queryKey: getDeviceKey(deviceId, 'latest'),
    queryFn: async ({ client, signal }) => {
      const device = await getLatestDevice(deviceId, signal);
      storeInDeviceList(client, device);
      return device;
    },
  };
}

/** Also caches each device by itself, so that its map opens at once, and offline. */
async function loadDevices(queryClient: QueryClient, signal: AbortSignal): Promise<Device[]> {
  const previousDevices = queryClient.getQueryData<Device[]>(DEVICE_LIST_KEY) ?? [];
  const devices = await listDevices(signal);

  for (const device of devices) queryClient.setQueryData(getDeviceKey(device.id, 'latest'), device);
  for (const { id } of previousDevices) {
    if (!devices.some((device) => device.id === id)) void evictDevice(queryClient, id);
  }
  return devices;
}

function storeInDeviceList(queryClient: QueryClient, device: Device): void {
  updateDeviceList(queryClient, (devices) =>
    devices.some(({ id }) => id === device.id)
      ? devices.map((listed) => (listed.id === device.id ? device : listed))
      : [...devices, device],
  );
}

function updateDeviceList(queryClient: QueryClient, update: (devices: Device[]) => Device[]): void {
  const state = queryClient.getQueryState<Device[]>(DEVICE_LIST_KEY);
  if (!state?.data) return;
  // The other devices in the list are no fresher than before.
  queryClient.setQueryData(DEVICE_LIST_KEY, update(state.data), { updatedAt: state.dataUpdatedAt });
}
