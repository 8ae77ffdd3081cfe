import { formatPhone } from '@nearwell/shared';
import type { Device } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, StyleSheet, View } from 'react-native';

import { DoNotDisturbRow } from './DoNotDisturbRow';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ICON_TILE_SIZE } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../components/toast';
import { WearerAvatar } from '../../components/WearerAvatar';
import { useDevices } from '../../queries/devices';
import { useNeedsDoNotDisturbOverride } from '../../queries/notificationSettings';
import { radii, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

export function RingOnSilentScreen(): ReactElement {
  const { t } = useTranslation();
  const devicesQuery = useDevices();
  const needsDoNotDisturbOverride = useNeedsDoNotDisturbOverride();
  return (
    <Screen>
      <ScreenHeader title={t('account.ringOnSilent.title')} />
      {devicesQuery.data ? (
        <ScreenScrollView>
          <ScreenIntro
            illustration="ring-volume"
            title={t('account.ringOnSilent.introTitle')}
            message={t('account.ringOnSilent.introMessage')}
          />
          {needsDoNotDisturbOverride && (
            <Card>
              <DoNotDisturbRow />
            </Card>
          )}
          <Instructions />
          <PendantNumbers devices={devicesQuery.data} />
        </ScreenScrollView>
      ) : (
        <QueryFallback query={devicesQuery} />
      )}
    </Screen>
  );
}

function Instructions(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const steps = [
    t('account.ringOnSilent.saveContact'),
    t(`account.ringOnSilent.${platform}.editContact`),
    t(`account.ringOnSilent.${platform}.allowCalls`),
  ];
  return (
    <Section
      title={t('account.ringOnSilent.stepsTitle')}
      footnote={t(`account.ringOnSilent.${platform}.note`)}
    >
      <RowGroup>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={[styles.stepNumber, { backgroundColor: colors.accentContainer }]}>
              <AppText variant="label" color="accent">
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

function PendantNumbers({ devices }: { devices: Device[] }): ReactElement {
  const { t } = useTranslation();
  if (devices.length === 0) {
    return <Notice icon="info" tone="neutral" title={t('account.ringOnSilent.noDevices')} />;
  }
  return (
    <Section title={t('account.ringOnSilent.numbersTitle', { count: devices.length })}>
      <RowGroup>
        {devices.map((device) => (
          <ListRow
            key={device.id}
            leading={<WearerAvatar device={device} />}
            title={device.wearerName}
            details={[formatPhone(device.simNumber)]}
            trailing={
              <IconButton
                icon="content-copy"
                color="primary"
                label={t('account.ringOnSilent.share', { name: device.wearerName })}
                onPress={() =>
                  void Share.share({ message: device.simNumber }).catch(showErrorToast)
                }
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stepNumber: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  stepText: { flex: 1 },
});
