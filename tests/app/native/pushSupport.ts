import { createPushGateway } from '@nearwell/app/src/services/native/createPushGateway';
import * as Notifications from 'expo-notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

export const notifications = jest.mocked(Notifications);

export function createGateway({ hasCriticalAlertsEntitlement = false } = {}) {
  return createPushGateway({ appId: 'com.nearwell.app', hasCriticalAlertsEntitlement });
}
