import type { Alert } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { getAlertAppearance } from './alertAppearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useServerNow } from '../hooks/useNow';
import { getAlertSummary } from '../localization/alertTexts';
import { formatAge } from '../localization/formatTime';
import { openAlert } from '../navigation/navigationRef';
import { tones } from '../styles/colors';
import { radii, sizes, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

interface EmergencyStripProps {
  alert: Alert;
  /** Replaces the alert's summary. */
  title?: string;
  style?: StyleProp<ViewStyle>;
}

/** A bar that opens a pending or open emergency. */
export function EmergencyStrip({ alert, title, style }: EmergencyStripProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const nowMs = useServerNow();
  const { icon, tone } = getAlertAppearance(alert);
  const { foreground, background } = tones[tone];
  const text = `${title ?? getAlertSummary(alert)} · ${formatAge(alert.occurredAt, nowMs)}`;

  return (
    <Touchable
      label={`${text}, ${t('alerts.view')}`}
      onPress={() => openAlert({ deviceId: alert.deviceId, alertId: alert.id })}
      style={[styles.strip, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <AppText variant="secondaryBold" color={foreground} style={styles.text}>
        {text}
      </AppText>
      <AppText variant="label" color={foreground}>
        {t('alerts.view')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
