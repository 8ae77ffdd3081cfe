import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';
import { tones } from '../styles/colors';
import type { Tone } from '../styles/colors';
import { radii, sizes, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

export interface NoticeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** An inline banner. It takes its own space, so it never covers a control. */
export function Notice({ icon, tone, title, message, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.texts}>
        <AppText variant="secondaryBold" color={foreground}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="secondaryBold" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.field,
  },
  texts: { flex: 1, paddingVertical: 10 },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
