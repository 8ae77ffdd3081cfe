import { EMERGENCY_CHANNEL_ID, EMERGENCY_SOUND_FILE, ROUTINE_CHANNEL_ID } from '@nearwell/shared';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import type { PushPermission } from '../../pushGateway';

/** Alternating pauses and pulses. */
const EMERGENCY_VIBRATION_MS = [0, 800, 300, 800, 300, 800, 300, 800];

/** For a channel that exists, Android updates the texts and keeps the user's choices. */
export async function upsertChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(EMERGENCY_CHANNEL_ID, {
    name: t('common.channels.emergency.name'),
    description: t('common.channels.emergency.description'),
    importance: Notifications.AndroidImportance.MAX,
    sound: EMERGENCY_SOUND_FILE,
    // An alarm plays at the alarm volume, which the silent ringer mode leaves on.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: EMERGENCY_VIBRATION_MS,
    bypassDnd: true,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  await Notifications.setNotificationChannelAsync(ROUTINE_CHANNEL_ID, {
    name: t('common.channels.routine.name'),
    description: t('common.channels.routine.description'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** The app's permission stays granted when the user blocks or silences a single channel. */
export async function getEmergencyChannelPermission(): Promise<PushPermission> {
  const channel = await Notifications.getNotificationChannelAsync(EMERGENCY_CHANNEL_ID);
  if (!channel) return 'granted';
  if (channel.importance === Notifications.AndroidImportance.NONE) return 'denied';
  const isSilent =
    channel.importance < Notifications.AndroidImportance.DEFAULT || channel.sound === null;
  return isSilent ? 'silent' : 'granted';
}

/** Android ignores the app's own `bypassDnd: true`, so the user has to turn the override on. */
export async function needsDoNotDisturbOverride(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(EMERGENCY_CHANNEL_ID);
  return channel?.bypassDnd === false;
}

export function openEmergencyChannelSettings(appId: string): Promise<void> {
  return Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    { key: 'android.provider.extra.APP_PACKAGE', value: appId },
    { key: 'android.provider.extra.CHANNEL_ID', value: EMERGENCY_CHANNEL_ID },
  ]);
}
