import '@nearwell/app/src/localization/i18n';

import { EMERGENCY_CHANNEL_ID, ROUTINE_CHANNEL_ID } from '@nearwell/shared';
import type { NotificationChannel, NotificationPermissionsStatus } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createGateway, notifications } from './pushSupport';

const { AndroidAudioUsage, AndroidImportance } = notifications;

function setPermissions(permissions: object) {
  notifications.getPermissionsAsync.mockResolvedValue(permissions as NotificationPermissionsStatus);
}

function setEmergencyChannel(channel: Partial<NotificationChannel>) {
  notifications.getNotificationChannelAsync.mockResolvedValue(channel as NotificationChannel);
}

function emitToken(token: string) {
  notifications.addPushTokenListener.mock.lastCall![0]({ type: 'ios', data: token });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermissions({ status: 'granted', granted: true, canAskAgain: true });
  setEmergencyChannel({ importance: AndroidImportance.MAX });
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' });
});

describe('the permission', () => {
  it.each([
    ['granted', 'once allowed', { status: 'granted', granted: true, canAskAgain: true }],
    ['requestable', 'before the iOS prompt', { status: 'undetermined', canAskAgain: true }],
    ['requestable', 'before the Android prompt', { status: 'denied', canAskAgain: true }],
    ['denied', 'once refused', { status: 'denied', canAskAgain: false }],
    ['denied', 'when off in settings', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s %s', async (expectedPermission, _situation, permissions) => {
    setPermissions(permissions);

    expect(await createGateway().getPermission()).toBe(expectedPermission);
  });

  it.each([true, false])(
    'is requested with allowCriticalAlerts equal to the entitlement (%s)',
    async (hasCriticalAlertsEntitlement) => {
      await createGateway({ hasCriticalAlertsEntitlement }).requestPermission();

      expect(notifications.requestPermissionsAsync.mock.lastCall?.[0]?.ios).toMatchObject({
        allowAlert: true,
        allowSound: true,
        allowCriticalAlerts: hasCriticalAlertsEntitlement,
      });
    },
  );
});

describe('the token', () => {
  it('is returned with its platform', async () => {
    expect(await createGateway().register()).toEqual({
      token: 'token-1',
      platform: Platform.OS,
      allowsCriticalAlerts: false,
    });
  });

  it('is reported as changed when the platform rotates it', async () => {
    const gateway = createGateway();
    const handler = jest.fn();
    gateway.onTokenChange(handler);
    await gateway.register();

    emitToken('token-2');

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('is not reported as changed when the platform repeats it', async () => {
    const gateway = createGateway();
    const handler = jest.fn();
    gateway.onTokenChange(handler);
    await gateway.register();

    emitToken('token-1');

    expect(handler).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    it('counts notifications without sound as silent', async () => {
      setPermissions({ status: 'granted', ios: { allowsSound: false } });

      expect(await createGateway().getPermission()).toBe('silent');
    });

    it.each([true, false])('registers a critical alerts consent of %s', async (consent) => {
      setPermissions({ ios: { allowsCriticalAlerts: consent } });

      const token = await createGateway({ hasCriticalAlertsEntitlement: true }).register();

      expect(token.allowsCriticalAlerts).toBe(consent);
    });

    it('asks for critical alerts after an update that adds the entitlement', async () => {
      setPermissions({ granted: true, ios: { allowsCriticalAlerts: null } });

      await createGateway({ hasCriticalAlertsEntitlement: true }).register();

      expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    });

    it('shows no prompt when it registers before notifications are allowed', async () => {
      setPermissions({ granted: false, ios: { allowsCriticalAlerts: null } });

      await createGateway({ hasCriticalAlertsEntitlement: true }).register();

      expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    });

    it("opens the app's settings", async () => {
      const openSettings = jest.spyOn(Linking, 'openSettings');

      await createGateway().openSettings();

      expect(openSettings).toHaveBeenCalledTimes(1);
    });
  });
} else {
  describe('on Android', () => {
    it('creates the emergency channel as an alarm with the bundled sound', async () => {
      await createGateway().getPermission();

      expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
        EMERGENCY_CHANNEL_ID,
        expect.objectContaining({
          name: 'Emergencies',
          importance: AndroidImportance.MAX,
          sound: 'sos.wav',
          audioAttributes: expect.objectContaining({ usage: AndroidAudioUsage.ALARM }),
        }),
      );
    });

    it('creates the routine channel without the alarm sound', async () => {
      await createGateway().getPermission();

      expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
        ROUTINE_CHANNEL_ID,
        expect.not.objectContaining({ sound: 'sos.wav' }),
      );
    });

    it('counts a blocked emergency channel as denied', async () => {
      setEmergencyChannel({ importance: AndroidImportance.NONE });

      expect(await createGateway().getPermission()).toBe('denied');
    });

    it.each([
      { importance: AndroidImportance.LOW },
      { importance: AndroidImportance.MAX, sound: null },
    ])('counts the emergency channel %j as silent', async (channel) => {
      setEmergencyChannel(channel);

      expect(await createGateway().getPermission()).toBe('silent');
    });

    it.each([
      { bypassDnd: false, expectedResult: true },
      { bypassDnd: true, expectedResult: false },
    ])(
      'needsDoNotDisturbOverride is $expectedResult when bypassDnd is $bypassDnd',
      async ({ bypassDnd, expectedResult }) => {
        setEmergencyChannel({ bypassDnd });

        expect(await createGateway().needsDoNotDisturbOverride()).toBe(expectedResult);
      },
    );

    it("opens the emergency channel's settings", async () => {
      const sendIntent = jest.spyOn(Linking, 'sendIntent');

      await createGateway().openEmergencyChannelSettings();

      expect(sendIntent).toHaveBeenCalledWith('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
        { key: 'android.provider.extra.APP_PACKAGE', value: 'com.nearwell.app' },
        { key: 'android.provider.extra.CHANNEL_ID', value: EMERGENCY_CHANNEL_ID },
      ]);
    });

    it("opens the app's notification settings", async () => {
      const sendIntent = jest.spyOn(Linking, 'sendIntent');

      await createGateway().openSettings();

      expect(sendIntent).toHaveBeenCalledWith('android.settings.APP_NOTIFICATION_SETTINGS', [
        { key: 'android.provider.extra.APP_PACKAGE', value: 'com.nearwell.app' },
      ]);
    });
  });
}
