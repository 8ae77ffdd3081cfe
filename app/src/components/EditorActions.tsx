import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { spacing } from '../styles/layout';

interface EditorActionsProps extends PropsWithChildren {
  /** Undefined when there is nothing to delete yet. */
  onDelete: (() => void) | undefined;
}

/** Puts "Delete" beside an editor's main button, in one row that fits above the keyboard. */
export function EditorActions({ onDelete, children }: EditorActionsProps): ReactElement {
  return (
    <View style={styles.row}>
      {onDelete && <DeleteButton onPress={onDelete} />}
      <View style={styles.mainAction}>{children}</View>
    </View>
  );
}

function DeleteButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const label = t('common.delete');
  return isNarrowScreen ? (
    <IconButton icon="delete-outline" color="danger" label={label} onPress={onPress} />
  ) : (
    <Button variant="dangerOutline" label={label} onPress={onPress} style={styles.deleteButton} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mainAction: { flex: 1 },
  deleteButton: { minWidth: '33%' },
});
