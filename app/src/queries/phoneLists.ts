import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getDeviceKey, invalidateDevice } from './devices';
import type { Mutation } from './queryClient';
import { getPhoneList, replacePhoneList } from '../api/endpoints/phoneLists';
import type { PhoneEntry, PhoneList } from '../api/endpoints/phoneLists';

/** A change is a function of the list, so that it can be applied to the server's latest copy. */
type ListEdit<Entry> = (entries: Entry[]) => Entry[];

export function usePhoneList<Entry extends PhoneEntry>(
  deviceId: string,
  list: PhoneList<Entry>,
  { isEnabled = true } = {},
): UseQueryResult<Entry[]> {
  return useQuery({
    queryKey: getDeviceKey(deviceId, list.path),
    queryFn: ({ signal }) => getPhoneList(deviceId, list, signal),
    enabled: useIsFocused() && isEnabled,
  });
}

export function useEditPhoneList<Entry extends PhoneEntry>(
  deviceId: string,
  list: PhoneList<Entry>,
): Mutation<Entry[], ListEdit<Entry>> {
  const queryClient = useQueryClient();
  const queryKey = getDeviceKey(deviceId, list.path);
  return useMutation({
    // The edits of one list run serially, so that none overwrites another.
    scope: { id: queryKey.join('/') },
    mutationFn: async (edit: ListEdit<Entry>) =>
      replacePhoneList(deviceId, list, edit(await getPhoneList(deviceId, list))),
    onSuccess: async (entries) => {
      // A reload that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, entries);
      void invalidateDevice(queryClient, deviceId);
    },
    // The server may have refused the edit because the list changed on another phone.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

/**
 * Returns the cached list with the pending edits applied, and a function that saves an edit. An edit
 * must be idempotent, because it can still be pending when the cache already includes it.
 */
export function useOptimisticPhoneList<Entry extends PhoneEntry>(
  deviceId: string,
  list: PhoneList<Entry>,
): [Entry[], (edit: ListEdit<Entry>) => Promise<void>] {
  const savedEntries = usePhoneList(deviceId, list, { isEnabled: false }).data ?? [];
  const { mutateAsync } = useEditPhoneList(deviceId, list);
  const [pendingEdits, setPendingEdits] = useState<ListEdit<Entry>[]>([]);

  async function saveEdit(edit: ListEdit<Entry>): Promise<void> {
    setPendingEdits((edits) => [...edits, edit]);
    try {
      await mutateAsync(edit);
    } finally {
      setPendingEdits((edits) => edits.filter((pendingEdit) => pendingEdit !== edit));
    }
  }

  return [pendingEdits.reduce((entries, edit) => edit(entries), savedEntries), saveEdit];
}
