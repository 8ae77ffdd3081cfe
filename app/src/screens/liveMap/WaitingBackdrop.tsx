import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendantIllustration } from '../../components/PendantIllustration';
import { spacing } from '../../styles/layout';

const MAX_ILLUSTRATION_SIZE = 260;

interface WaitingBackdropProps {
  top: number;
  height: number;
}

/** Takes the map's place until the first fix, since there is nowhere to centre a map on. */
export function WaitingBackdrop({ top, height }: WaitingBackdropProps): ReactElement | null {
  const size = Math.min(MAX_ILLUSTRATION_SIZE, height - spacing.xl);
  if (size <= 0) return null;
  return (
    <View style={[styles.backdrop, { top, height }]}>
      <PendantIllustration size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xl,
  },
});
