import { ALWAYS_ON_ALERT_TYPES } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ALERT_TYPE_APPEARANCES } from '../../components/alertAppearance';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DeviceOfflineNotice } from '../../components/DeviceOfflineNotice';
import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/Section';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { spacing } from '../../styles/layout';

/** "Always on" would reassure falsely while the device is offline, so it then carries a warning. */
export function AlwaysOnAlerts(): ReactElement {
  const { t } = useTranslation();
  const { online } = useCurrentDevice();
  return (
    <Section title={t('rules.alwaysOn.title')}>
      <Card style={styles.card}>
        {ALWAYS_ON_ALERT_TYPES.map((type) => {
          const { icon, tone } = ALERT_TYPE_APPEARANCES[type];
          return (
            <View key={type} style={styles.alertType}>
              <IconTile icon={icon} tone={online ? tone : 'neutral'} />
              <AppText variant="secondaryBold" isCentered>
                {t(`rules.alwaysOn.${type}`)}
              </AppText>
            </View>
          );
        })}
      </Card>
      <DeviceOfflineNotice />
    </Section>
  );
}

const styles = StyleSheet.create({
  // With large text a label that outgrows its third moves to a row of its own.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  alertType: { minWidth: '32%', flexGrow: 1, alignItems: 'center', gap: spacing.sm },
});
