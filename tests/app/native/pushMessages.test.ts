import { setImmediate as flushPromises } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Notification, NotificationResponse } from 'expo-notifications';

import { createGateway, notifications } from './pushSupport';

const SOS_DATA = {
  deliveryId: 'delivery-1',
  type: 'sos',
  deviceId: 'device-1',
  alertId: 'alert-1',
};

function buildNotification(data: object) {
  const content = { title: 'Carmen pressed SOS', body: 'At Home.', data };
  return { date: 1_714_644_900_000, request: { content } } as Notification;
}

function buildTap(data: object) {
  return { notification: buildNotification(data) } as NotificationResponse;
}

function emitNotification(data: object) {
  notifications.addNotificationReceivedListener.mock.lastCall![0](buildNotification(data));
}

function emitTap(data: object) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall![0](buildTap(data));
}

/** Stores a tap in the native module, which keeps it until it is cleared. */
function storeTap(data: object) {
  notifications.getLastNotificationResponse.mockReturnValue(buildTap(data));
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
}

function getForegroundBehavior(type: string) {
  createGateway();
  const [handler] = notifications.setNotificationHandler.mock.lastCall!;
  return handler!.handleNotification(buildNotification({ ...SOS_DATA, type }));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  notifications.getLastNotificationResponse.mockReturnValue(null);
});

describe('a push in the foreground', () => {
  it.each(['sos', 'fall', 'test', 'unknown_type'])(
    'shows a banner and sounds for %s',
    async (type) => {
      expect(await getForegroundBehavior(type)).toMatchObject({
        shouldShowBanner: true,
        shouldPlaySound: true,
      });
    },
  );

  it.each(['battery', 'zone_exit', 'acknowledged'])(
    'goes only to the list for %s',
    async (type) => {
      expect(await getForegroundBehavior(type)).toMatchObject({
        shouldShowBanner: false,
        shouldPlaySound: false,
        shouldShowList: true,
      });
    },
  );

  it('is reported with its text and data', () => {
    const handler = jest.fn();
    createGateway().onMessage(handler);

    emitNotification(SOS_DATA);

    expect(handler).toHaveBeenCalledWith({
      title: 'Carmen pressed SOS',
      body: 'At Home.',
      data: SOS_DATA,
    });
  });

  it('is not reported when its data is malformed', () => {
    const handler = jest.fn();
    createGateway().onMessage(handler);

    emitNotification({ type: 42 });

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('a tap', () => {
  it('is reported while the app runs', async () => {
    const handler = jest.fn();
    createGateway().onOpen(handler);

    emitTap(SOS_DATA);
    await flushPromises();

    expect(handler).toHaveBeenCalledWith(SOS_DATA);
  });

  it('is reported when it launched the app before the handler existed', async () => {
    const handler = jest.fn();
    storeTap(SOS_DATA);

    createGateway().onOpen(handler);
    await flushPromises();

    expect(handler).toHaveBeenCalledWith(SOS_DATA);
  });

  it('is reported once when it is both stored and emitted', async () => {
    const handler = jest.fn();
    storeTap(SOS_DATA);
    createGateway().onOpen(handler);

    emitTap(SOS_DATA);
    await flushPromises();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('is not replayed to a later handler', async () => {
    const gateway = createGateway();
    const laterHandler = jest.fn();
    storeTap(SOS_DATA);
    gateway.onOpen(jest.fn());

    gateway.onOpen(laterHandler);
    await flushPromises();

    expect(laterHandler).not.toHaveBeenCalled();
  });

  it('is not reported again when the system replays it after a restart', async () => {
    const handler = jest.fn();
    storeTap(SOS_DATA);
    createGateway().onOpen(jest.fn());
    await flushPromises();

    storeTap(SOS_DATA);
    createGateway().onOpen(handler);
    await flushPromises();

    expect(handler).not.toHaveBeenCalled();
  });

  it('is reported when the storage fails', async () => {
    const handler = jest.fn();
    jest.mocked(AsyncStorage).setItem.mockRejectedValueOnce(new Error('The disk is full'));
    createGateway().onOpen(handler);

    emitTap(SOS_DATA);
    await flushPromises();

    expect(handler).toHaveBeenCalledWith(SOS_DATA);
  });

  it('is reported again for a reminder of the same alert', async () => {
    const handler = jest.fn();
    createGateway().onOpen(handler);
    emitTap(SOS_DATA);

    emitTap({ ...SOS_DATA, deliveryId: 'delivery-2' });
    await flushPromises();

    expect(handler).toHaveBeenCalledTimes(2);
  });
});
