import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DeviceTabRoutes } from './routes';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import type { IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useCurrentDevice } from '../hooks/useCurrentDevice';
import { radii, spacing } from '../styles/layout';
import { useColors } from '../styles/useColors';

const TABS: { name: keyof DeviceTabRoutes; icon: IconName }[] = [
  { name: 'LiveMap', icon: 'place' },
  { name: 'History', icon: 'route' },
  { name: 'Alerts', icon: 'notifications' },
  { name: 'Zones', icon: 'share-location' },
  { name: 'Rules', icon: 'timer' },
  { name: 'Settings', icon: 'settings' },
];
const MAX_BADGE_COUNT = 99;

export function DeviceTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { openAlertCount } = useCurrentDevice();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        const title = t(`common.tabs.${name}`);
        const badgeCount = name === 'Alerts' ? openAlertCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            label={
              badgeCount > 0 ? `${title}, ${t('common.openAlerts', { count: badgeCount })}` : title
            }
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.primaryContainer : colors.surface },
              ]}
            >
              <Icon name={icon} color={color} />
            </View>
            <AppText
              variant="tab"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </AppText>
            {badgeCount > 0 && <Badge count={badgeCount} />}
          </Touchable>
        );
      })}
    </View>
  );
}

function Badge({ count }: { count: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.emergency }]}>
      <AppText variant="tab" color="onEmergency" allowFontScaling={false}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7 },
  indicator: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: 4,
    left: '55%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
