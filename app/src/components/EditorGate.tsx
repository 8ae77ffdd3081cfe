import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryFallback';
import { Screen, ScreenFooter } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { useAfterSuccess } from '../hooks/useAfterSuccess';

interface EditorGateProps<Item> {
  title: string;
  /** The list that holds the item. */
  query: UseQueryResult<Item[]>;
  /** Undefined when the editor creates an item. */
  itemId: string | undefined;
  /** The editor's own deletion of the item. Its success closes the screen. */
  deletion: Pick<UseMutationResult, 'isPending' | 'isSuccess'>;
  /** Shown when the item was deleted on another phone. */
  missingTexts: { title: string; message: string };
  children: (item: Item | undefined) => ReactElement;
}

/** Gives an editor its item, so that a missing item is never mistaken for a new one. */
export function EditorGate<Item extends { id: string }>({
  title,
  query,
  itemId,
  deletion,
  missingTexts,
  children,
}: EditorGateProps<Item>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listedItem = query.data?.find(({ id }) => id === itemId);
  const [lastListedItem, setLastListedItem] = useState(listedItem);
  if (listedItem && listedItem !== lastListedItem) setLastListedItem(listedItem);
  useAfterSuccess(deletion.isSuccess, () => navigation.goBack());

  // An editor that deletes its item stays unchanged while its screen closes.
  const item = deletion.isPending || deletion.isSuccess ? lastListedItem : listedItem;
  if (item || itemId === undefined) return children(item);

  return (
    <Screen>
      <ScreenHeader title={title} />
      {query.data ? (
        <>
          <ScreenScrollView>
            <EmptyState illustration="delete-outline" tone="neutral" {...missingTexts} />
          </ScreenScrollView>
          <ScreenFooter>
            <Button label={t('common.close')} onPress={() => navigation.goBack()} />
          </ScreenFooter>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
