import type { Account, AccountDeletionRequest, AccountUpdate } from '@nearwell/shared';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Mutation } from './queryClient';
import {
  getAccount,
  requestAccountDeletion,
  sendTestNotification,
  updateAccount,
} from '../api/endpoints/account';
import { useServices } from '../services/appServices';
import { endSession } from '../session';

const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: ({ signal }) => getAccount(signal),
});

export function useAccount(): UseQueryResult<Account> {
  return useQuery(accountQuery);
}

export function useUpdateAccount(): Mutation<Account, AccountUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccount,
    onSuccess: (account) => {
      queryClient.setQueryData(accountQuery.queryKey, account);
      // A device's `autoAnswersCaller` derives from the phone; caregivers and alerts hold the name.
      void queryClient.invalidateQueries();
    },
  });
}

export function useSendTestNotification(): Mutation<void> {
  return useMutation({ mutationFn: sendTestNotification });
}

/** Ending the session unmounts the caller, so `onDeleted` runs just before that. */
export function useDeleteAccount(onDeleted: () => void): Mutation<void, AccountDeletionRequest> {
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: requestAccountDeletion,
    onSuccess: () => {
      onDeleted();
      return endSession(tokenStorage, { wasEndedByServer: false });
    },
  });
}
