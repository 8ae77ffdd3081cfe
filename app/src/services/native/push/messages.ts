import { isEmergencyType, pushDataSchema } from '@nearwell/shared';
import type { PushData } from '@nearwell/shared';
import * as Notifications from 'expo-notifications';

import { recordTapIfNew } from './tapHistory';
import type { ReceivedPush, Unsubscribe } from '../../pushGateway';

/** Decides how the system presents a push that arrives while the app is in the foreground. */
export function getForegroundBehavior(
  notification: Notifications.Notification,
): Notifications.NotificationBehavior {
  const data = parsePushData(notification);
  // The app shows nothing for a push that it cannot parse, so the system must.
  const shouldInterrupt = !data || data.type === 'test' || isEmergencyType(data.type);
  return {
    shouldShowBanner: shouldInterrupt,
    shouldPlaySound: shouldInterrupt,
    shouldShowList: true,
    shouldSetBadge: false,
  };
}

export function subscribeToMessages(handler: (push: ReceivedPush) => void): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    const { title, body } = notification.request.content;
    const data = parsePushData(notification);
    if (data) handler({ title: title ?? '', body: body ?? '', data });
  });
  return () => subscription.remove();
}

/** The native module keeps the latest tap until it is cleared, also while nobody is subscribed. */
export function subscribeToTaps(handler: (data: PushData) => void): Unsubscribe {
  let lastTapKey: string | undefined;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const data = parsePushData(notification);
    if (!data) return;
    // The tap that launches the app can arrive both as the stored response and as an event.
    const tapKey = `${data.deliveryId}:${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    void recordTapIfNew(tapKey).then((isNewTap) => {
      if (isNewTap) handler(data);
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const storedResponse = Notifications.getLastNotificationResponse();
  if (storedResponse) handleResponse(storedResponse);
  return () => subscription.remove();
}

function parsePushData(notification: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(notification.request.content.data).data;
}
