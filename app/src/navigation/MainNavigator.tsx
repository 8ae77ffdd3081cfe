import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { DeviceNavigator } from './DeviceNavigator';
import type { MainRoutes } from './routes';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { RingOnSilentScreen } from '../screens/account/RingOnSilentScreen';
import { AcceptInviteScreen } from '../screens/addDevice/AcceptInviteScreen';
import { AddDeviceScreen } from '../screens/addDevice/AddDeviceScreen';
import { EnableAlertsScreen } from '../screens/addDevice/EnableAlertsScreen';
import { AlertDetailScreen } from '../screens/alertDetail/AlertDetailScreen';
import { DeviceListScreen } from '../screens/devices/DeviceListScreen';
import { RenderErrorScreen } from '../screens/startup/RecoveryScreens';

const Stack = createNativeStackNavigator<MainRoutes>();

interface MainNavigatorProps {
  /** Called when the user retries after a screen's render error. */
  onRestart: () => void;
}

export function MainNavigator({ onRestart }: MainNavigatorProps): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // A render error replaces only its own screen, so an emergency can still open over it.
      screenLayout={({ children }) => (
        <ErrorBoundary FallbackComponent={RenderErrorScreen} onReset={onRestart}>
          {children}
        </ErrorBoundary>
      )}
    >
      <Stack.Screen name="DeviceList" component={DeviceListScreen} />
      <Stack.Screen name="AddDevice" component={AddDeviceScreen} />
      <Stack.Screen name="EnableAlerts" component={EnableAlertsScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="RingOnSilent" component={RingOnSilentScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Device" component={DeviceNavigator} />
      <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
    </Stack.Navigator>
  );
}
