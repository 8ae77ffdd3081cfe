import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { DeviceTabBar } from './DeviceTabBar';
import type { DeviceTabRoutes } from './routes';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { LiveMapScreen } from '../screens/liveMap/LiveMapScreen';
import { RulesScreen } from '../screens/rules/RulesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ZonesScreen } from '../screens/zones/ZonesScreen';

const Tab = createBottomTabNavigator<DeviceTabRoutes>();

export function DeviceTabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <DeviceTabBar {...props} />}
    >
      <Tab.Screen name="LiveMap" component={LiveMapScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Zones" component={ZonesScreen} />
      <Tab.Screen name="Rules" component={RulesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
