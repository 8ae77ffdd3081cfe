import type { Device, InviteRequest, Membership, TransferRequest } from '@nearwell/shared';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';

import { getDeviceKey, invalidateDevice, POLL_INTERVAL_MS, useDeviceMutation } from './devices';
import { removeFromList, storeInList } from './listCache';
import type { Mutation } from './queryClient';
import {
  deleteMembership,
  inviteCaregiver,
  listMemberships,
  transferOwnership,
} from '../api/endpoints/members';

export type Caregiver = Membership & { accountId: string; displayName: string };
export type Invite = Membership & { inviteExpiresAt: string };

export interface Members {
  /** The owner comes first. */
  caregivers: Caregiver[];
  invites: Invite[];
}

export function getMembersQuery(
  deviceId: string,
): Pick<UseQueryOptions<Membership[]>, 'queryKey' | 'queryFn'> {
  return {
    queryKey: getDeviceKey(deviceId, 'members'),
    queryFn: ({ signal }) => listMemberships(deviceId, signal),
  };
}

export function useMembers(deviceId: string): UseQueryResult<Members> {
  return useQuery({
    ...getMembersQuery(deviceId),
    select: groupByStatus,
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Inviting an address again sends it a new code. */
export function useInviteCaregiver(deviceId: string): Mutation<Membership, InviteRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: InviteRequest) => inviteCaregiver(deviceId, request),
    onSuccess: (invite) => storeInList(queryClient, getMembersQuery(deviceId).queryKey, invite),
  });
}

/** Removes another caregiver, or revokes an invite. */
export function useRemoveMembership(membership: Membership): Mutation<void> {
  const { id, deviceId } = membership;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteMembership(membership),
    onSuccess: async () => {
      await removeFromList(queryClient, getMembersQuery(deviceId).queryKey, id);
      // The caregiver's auto-answer numbers go with them, which the device has to confirm.
      void invalidateDevice(queryClient, deviceId);
    },
  });
}

export function useTransferOwnership(deviceId: string): Mutation<Device, TransferRequest> {
  const queryClient = useQueryClient();
  return useDeviceMutation(async (request: TransferRequest) => {
    const device = await transferOwnership(deviceId, request);
    await queryClient.invalidateQueries(getMembersQuery(deviceId));
    return device;
  });
}

/** Deletes the account's own membership. As after `useUnpairDevice`, the caller evicts the device. */
export function useLeaveDevice(): Mutation<void, Membership> {
  return useMutation({ mutationFn: deleteMembership });
}

function groupByStatus(memberships: Membership[]): Members {
  return {
    caregivers: memberships.filter((item): item is Caregiver => item.status === 'active'),
    invites: memberships.filter((item): item is Invite => item.status === 'invited'),
  };
}
