import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DeviceTabNavigator } from './DeviceTabNavigator';
import type { DeviceRoutes, ScreenProps } from './routes';
import { DeviceGate } from '../components/DeviceGate';
import { CaregiversScreen } from '../screens/caregivers/CaregiversScreen';
import { InviteCaregiverScreen } from '../screens/caregivers/InviteCaregiverScreen';
import { InactivityRuleEditorScreen } from '../screens/rules/InactivityRuleEditorScreen';
import { OutOfZoneRuleEditorScreen } from '../screens/rules/OutOfZoneRuleEditorScreen';
import { AddAutoAnswerNumberScreen } from '../screens/settings/AddAutoAnswerNumberScreen';
import { AutoAnswerScreen } from '../screens/settings/AutoAnswerScreen';
import { SosContactEditorScreen } from '../screens/settings/SosContactEditorScreen';
import { TimeZoneScreen } from '../screens/settings/TimeZoneScreen';
import { UnpairScreen } from '../screens/settings/UnpairScreen';
import { WearerProfileScreen } from '../screens/settings/WearerProfileScreen';
import { ZoneEditorScreen } from '../screens/zones/ZoneEditorScreen';

const Stack = createNativeStackNavigator<DeviceRoutes>();

export function DeviceNavigator({ route }: ScreenProps<'Device'>): ReactElement {
  return (
    <DeviceGate deviceId={route.params.deviceId}>
      {(device) => (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={DeviceTabNavigator} />
          <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} />
          <Stack.Screen name="OutOfZoneRuleEditor" component={OutOfZoneRuleEditorScreen} />
          <Stack.Screen name="InactivityRuleEditor" component={InactivityRuleEditorScreen} />
          <Stack.Screen name="AutoAnswer" component={AutoAnswerScreen} />
          <Stack.Screen name="Caregivers" component={CaregiversScreen} />
          {device.role === 'owner' && (
            <Stack.Group>
              <Stack.Screen name="SosContactEditor" component={SosContactEditorScreen} />
              <Stack.Screen name="AddAutoAnswerNumber" component={AddAutoAnswerNumberScreen} />
              <Stack.Screen name="InviteCaregiver" component={InviteCaregiverScreen} />
              <Stack.Screen name="WearerProfile" component={WearerProfileScreen} />
              <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
              <Stack.Screen name="Unpair" component={UnpairScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
      )}
    </DeviceGate>
  );
}
