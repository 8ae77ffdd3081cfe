import type { Rule, Zone } from '@nearwell/shared';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AlwaysOnAlerts } from './AlwaysOnAlerts';
import { RuleCard } from './RuleCard';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { useCurrentDevice } from '../../hooks/useCurrentDevice';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useServerNow } from '../../hooks/useNow';
import { useOccupiedZones } from '../../hooks/useOccupiedZones';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { indexZoneNames } from '../../localization/formatRuleSentence';
import { spacing } from '../../styles/layout';

interface RuleListProps {
  rules: readonly Rule[];
  zones: readonly Zone[];
  onRefresh: () => Promise<unknown>;
}

export function RuleList({ rules, zones, onRefresh }: RuleListProps): ReactElement {
  const { t } = useTranslation();
  const { wearerName } = useCurrentDevice();
  const isSmallScreen = useIsSmallScreen();
  const nowMs = useServerNow();
  const occupiedZones = useOccupiedZones(zones);
  const zoneNamesById = useMemo(() => indexZoneNames(zones), [zones]);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlatList
      data={rules}
      renderItem={({ item }) => (
        <RuleCard
          rule={item}
          zoneNamesById={zoneNamesById}
          occupiedZones={occupiedZones}
          nowMs={nowMs}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <AlwaysOnAlerts />
          {rules.length > 0 && <Section title={t('rules.yourRules')} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          // Under the always-on alerts, a small screen has room for the texts only.
          illustration={isSmallScreen ? <View /> : 'timer'}
          tone="accent"
          title={t('rules.empty.title')}
          message={t('rules.empty.message', { name: wearerName })}
        />
      }
      initialNumToRender={5}
      // Every mounted card renders again at each poll, and the default mounts 21 screens of them.
      windowSize={5}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.page },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
