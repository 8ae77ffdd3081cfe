import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useServerNow } from '../../hooks/useNow';
import { formatElapsed } from '../../localization/formatTime';
import { radii, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

/** Urbanist has no tabular figures, so each character gets the width of the widest digit. */
const CHARACTER_WIDTH = 7.8;

export function OpenTimer({ openedAt }: { openedAt: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const elapsedText = formatStopwatch(Math.max(0, useServerNow(SECOND_MS) - Date.parse(openedAt)));

  return (
    <View style={[styles.timer, { backgroundColor: colors.emergencyOverlay }]}>
      <AppText variant="chip" color="onEmergency">
        {t('alertDetail.openFor')}
      </AppText>
      <AppText
        variant="chip"
        color="onEmergency"
        style={{ minWidth: elapsedText.length * CHARACTER_WIDTH * fontScale }}
      >
        {elapsedText}
      </AppText>
    </View>
  );
}

function formatStopwatch(elapsedMs: number): string {
  if (elapsedMs >= HOUR_MS) return formatElapsed(elapsedMs);
  const seconds = Math.floor((elapsedMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(elapsedMs / MINUTE_MS)}:${String(seconds).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
});
