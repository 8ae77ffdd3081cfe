import type { Zone } from '@nearwell/shared';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getOverviewCamera } from './zoneCameras';
import { ZoneMap } from './ZoneMap';
import { ZoneRow } from './ZoneRow';
import { RowGroupItem } from '../../components/Card';
import { DeviceOfflineNotice } from '../../components/DeviceOfflineNotice';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { ZoneIllustration } from '../../components/ZoneIllustration';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useOccupiedZones } from '../../hooks/useOccupiedZones';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { radii, spacing } from '../../styles/layout';
import { useColors } from '../../styles/useColors';

/** Leaves room for the wearer's avatar above the northernmost zone. */
const MAP_PADDING = { top: 28, bottom: spacing.xs };

interface ZoneListProps {
  zones: readonly Zone[];
  onRefresh: () => Promise<unknown>;
}

export function ZoneList({ zones, onRefresh }: ZoneListProps): ReactElement {
  const { t } = useTranslation();
  const { wearerName } = useCurrentDevice();
  const occupiedZones = useOccupiedZones(zones);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlatList
      data={zones}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} rowCount={zones.length}>
          <ZoneRow zone={item} isOccupied={occupiedZones.includes(item)} />
        </RowGroupItem>
      )}
      ListHeaderComponent={zones.length > 0 ? <Overview zones={zones} /> : undefined}
      ListEmptyComponent={
        <EmptyState
          illustration={<ZoneIllustration />}
          title={t('zones.empty.title')}
          message={t('zones.empty.message', { name: wearerName })}
        />
      }
      // Android would otherwise detach the map each time it scrolls out of view.
      removeClippedSubviews={false}
      windowSize={7}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    />
  );
}

function Overview({ zones }: Pick<ZoneListProps, 'zones'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { online } = useCurrentDevice();
  const height = useIsSmallScreen() ? 190 : 270;
  const camera = useMemo(() => getOverviewCamera(zones), [zones]);

  return (
    <View style={styles.overview}>
      <DeviceOfflineNotice />
      <View style={[styles.map, { height, borderColor: colors.border }]}>
        <ZoneMap
          isStatic
          accessibilityLabel={t('zones.mapLabel')}
          camera={camera}
          padding={MAP_PADDING}
          zones={zones}
          isMuted={!online}
        />
      </View>
      <Section title={t('zones.count', { count: zones.length })} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  overview: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  map: { overflow: 'hidden', borderWidth: 1, borderRadius: radii.card },
});
