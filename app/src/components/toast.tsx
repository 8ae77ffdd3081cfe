import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { getErrorText } from '../localization/errorTexts';
import type { Tone } from '../styles/colors';
import { shadows, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

interface ToastContent {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
}

const TOAST_RENDERERS: ToastConfig = {
  // The library renders its initial type, "success", off-screen before any toast is shown.
  success: () => null,
  card: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function showToast(content: ToastContent, durationMs = 5000): void {
  Toast.show({ type: 'card', props: content, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility([content.title, content.message].join(' '));
}

export function showSuccessToast(title: string): void {
  showToast({ icon: 'check', tone: 'primary', title }, 3000);
}

/** Reports a failed action that has no form to show its error in. */
export function showErrorToast(error: unknown): void {
  showToast({ icon: 'error', tone: 'danger', title: getErrorText(error) });
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + spacing.sm} />;
}

function ToastCard({ icon, tone, title, message, onPress }: ToastContent): ReactElement {
  const colors = useColors();
  return (
    <Card role="alert" style={[styles.card, { borderColor: colors.border }]}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        details={message === undefined ? [] : [message]}
        trailing={onPress ? undefined : false}
        onPress={() => {
          Toast.hide();
          onPress?.();
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.floating, alignSelf: 'stretch', marginHorizontal: spacing.md, borderWidth: 1 },
});
