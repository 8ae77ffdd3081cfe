import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { getEmergencyChannelPermission, upsertChannels } from './androidChannels';
import type { PushPermission } from '../../pushGateway';

export async function getPermission(): Promise<PushPermission> {
  // The channels must exist before the prompt, and before a push can name one.
  if (Platform.OS === 'android') await upsertChannels();

  const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) {
    // Android reports "denied" before the first prompt too. If `granted` is true nonetheless,
    // notifications are off in system settings, and a prompt would do nothing.
    return canAskAgain && !granted ? 'requestable' : 'denied';
  }
  if (Platform.OS === 'android') return getEmergencyChannelPermission();
  return ios?.allowsSound === false && !ios.allowsCriticalAlerts ? 'silent' : 'granted';
}

export async function requestPermission(hasCriticalAlertsEntitlement: boolean): Promise<void> {
  await Notifications.requestPermissionsAsync({
    android: {},
    ios: {
      allowAlert: true,
      allowSound: true,
      allowBadge: true,
      allowCriticalAlerts: hasCriticalAlertsEntitlement,
    },
  });
}

/** Prompts a user who allowed notifications in a build that did not have the entitlement yet. */
export async function resolveCriticalAlertsConsent(): Promise<boolean> {
  const { granted, ios } = await Notifications.getPermissionsAsync();
  // `allowsCriticalAlerts` is null until iOS has asked.
  if (granted && ios?.allowsCriticalAlerts === null) await requestPermission(true);
  return (await Notifications.getPermissionsAsync()).ios?.allowsCriticalAlerts === true;
}

export function openNotificationSettings(appId: string): Promise<void> {
  if (Platform.OS === 'ios') return Linking.openSettings();
  // This page has the switch of the app and the switch of each channel.
  return Linking.sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [
    { key: 'android.provider.extra.APP_PACKAGE', value: appId },
  ]);
}
