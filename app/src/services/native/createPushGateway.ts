import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { needsDoNotDisturbOverride, openEmergencyChannelSettings } from './push/androidChannels';
import { getForegroundBehavior, subscribeToMessages, subscribeToTaps } from './push/messages';
import {
  getPermission,
  openNotificationSettings,
  requestPermission,
  resolveCriticalAlertsConsent,
} from './push/permission';
import type { ReleaseExtra } from '../../../config/extra';
import type { PushGateway } from '../pushGateway';

/** Call this at startup: until then, the system hides a push that arrives in the foreground. */
export function createPushGateway({
  appId,
  hasCriticalAlertsEntitlement,
}: Pick<ReleaseExtra, 'appId' | 'hasCriticalAlertsEntitlement'>): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: (notification) => Promise.resolve(getForegroundBehavior(notification)),
  });
  let registeredToken: string | undefined;

  return {
    getPermission,
    requestPermission: () => requestPermission(hasCriticalAlertsEntitlement),
    openSettings: () => openNotificationSettings(appId),
    needsDoNotDisturbOverride,
    openEmergencyChannelSettings: () => openEmergencyChannelSettings(appId),

    register: async () => {
      const token = String((await Notifications.getDevicePushTokenAsync()).data);
      registeredToken = token;
      return {
        token,
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        allowsCriticalAlerts:
          hasCriticalAlertsEntitlement && (await resolveCriticalAlertsConsent()),
      };
    },

    onTokenChange: (handler) => {
      // Every `register` call fires this listener too, so reporting each event would loop.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data !== registeredToken) handler();
      });
      return () => subscription.remove();
    },

    onMessage: subscribeToMessages,
    onOpen: subscribeToTaps,
  };
}
