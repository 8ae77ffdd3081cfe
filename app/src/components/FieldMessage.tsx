import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../styles/layout';

interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Keeps the screen reader from announcing `error`. */
  isSilent?: boolean;
}

/** The line under a form control. */
export function FieldMessage({
  hint,
  error,
  isSilent = false,
}: FieldMessageProps): ReactElement | null {
  useAnnouncement(isSilent ? undefined : error);
  const message = error ?? hint;
  if (message === undefined) return null;
  return (
    <View style={styles.row}>
      {error !== undefined && <Icon name="error" size={18} color="danger" />}
      <AppText
        variant="secondary"
        color={error === undefined ? 'textSecondary' : 'danger'}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
