import type { QueryClient, QueryKey } from '@tanstack/react-query';

interface ListItem {
  id: string;
}

/** Replaces `item` in a cached list, or appends it. */
export function storeInList(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: ListItem,
): Promise<void> {
  return updateList(queryClient, queryKey, (items) =>
    items.some(({ id }) => id === item.id)
      ? items.map((listed) => (listed.id === item.id ? item : listed))
      : [...items, item],
  );
}

export function removeFromList(
  queryClient: QueryClient,
  queryKey: QueryKey,
  itemId: string,
): Promise<void> {
  return updateList(queryClient, queryKey, (items) => items.filter(({ id }) => id !== itemId));
}

async function updateList(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (items: ListItem[]) => ListItem[],
): Promise<void> {
  // A reload that started before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  const state = queryClient.getQueryState<ListItem[]>(queryKey);
  if (!state?.data) return;
  // The other items are no fresher than before.
  queryClient.setQueryData(queryKey, update(state.data), { updatedAt: state.dataUpdatedAt });
}
