import type { Alert, Device } from '@nearwell/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { DeviceCard } from './DeviceCard';
import { GreetingHeader } from './GreetingHeader';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PendantIllustration } from '../../components/PendantIllustration';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenFooter } from '../../components/Screen';
import { StatusBanners } from '../../components/StatusBanners';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppNavigation } from '../../navigation/routes';
import { useEmergencies } from '../../queries/alerts';
import { useDevices } from '../../queries/devices';
import { spacing } from '../../styles/layout';

export function DeviceListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const devicesQuery = useDevices();
  const emergencies = useEmergencies();
  const refreshControl = useRefreshControl(devicesQuery.refetch);
  const isEmpty = devicesQuery.data?.length === 0;

  const inviteCodeButton = (
    <Button
      variant={isEmpty ? 'outline' : 'text'}
      label={t('devices.enterInviteCode')}
      onPress={() => navigation.navigate('AcceptInvite')}
    />
  );

  return (
    <Screen>
      <GreetingHeader emergencies={emergencies} />
      <StatusBanners dataUpdatedAt={devicesQuery.dataUpdatedAt} />
      {devicesQuery.data ? (
        <>
          <FlatList
            data={sortEmergenciesFirst(devicesQuery.data, emergencies)}
            keyExtractor={(device) => device.id}
            renderItem={({ item }) => <DeviceCard device={item} />}
            ListEmptyComponent={NoDevices}
            ListFooterComponent={isEmpty ? undefined : inviteCodeButton}
            refreshControl={refreshControl}
            contentContainerStyle={styles.list}
          />
          <ScreenFooter>
            <Button
              variant={isEmpty ? 'primary' : 'tonal'}
              icon="add"
              label={t('devices.add')}
              onPress={() => navigation.navigate('AddDevice')}
            />
            {isEmpty && inviteCodeButton}
          </ScreenFooter>
        </>
      ) : (
        <QueryFallback query={devicesQuery} />
      )}
    </Screen>
  );
}

function NoDevices(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      illustration={<PendantIllustration size={height * 0.26} />}
      title={t('devices.emptyTitle')}
      message={t('devices.emptyMessage')}
    />
  );
}

function sortEmergenciesFirst(devices: Device[], emergencies: Alert[]): Device[] {
  const deviceIds = new Set(emergencies.map((alert) => alert.deviceId));
  return [
    ...devices.filter((device) => deviceIds.has(device.id)),
    ...devices.filter((device) => !deviceIds.has(device.id)),
  ];
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
});
