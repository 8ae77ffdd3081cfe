import { isEmergencyType } from '@nearwell/shared';
import type { PushData } from '@nearwell/shared';
import { StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '../components/toast';
import { getVisibleAlertId, navigationRef, openAlert } from '../navigation/navigationRef';
import { invalidateAlerts, isCachedEmergency } from '../queries/alerts';
import { useServices } from '../services/appServices';
import type { ReceivedPush } from '../services/pushGateway';

/** Reacts to pushes that arrive in the foreground, and to tapped ones. */
export function usePushMessages(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    // Delivery is at least once.
    const handledDeliveryIds = new Set<string>();
    return pushGateway.onMessage((push) => {
      if (handledDeliveryIds.has(push.data.deliveryId)) return;
      handledDeliveryIds.add(push.data.deliveryId);
      handleForegroundPush(queryClient, push);
    });
  }, [pushGateway, queryClient]);

  useEffect(() => pushGateway.onOpen(openPushTarget), [pushGateway]);
}

function handleForegroundPush(queryClient: QueryClient, { title, body, data }: ReceivedPush): void {
  // A test push has no device. The Account screen reports its arrival.
  if (!data.deviceId) return;
  invalidateAlerts(queryClient, data.deviceId);

  const visibleAlertId = getVisibleAlertId();
  if (data.alertId && data.alertId === visibleAlertId) return;

  const isEmergency = isEmergencyType(data.type);
  if (isEmergency && !isCachedEmergency(queryClient, visibleAlertId)) {
    // This does not wait for the reload, which may be slow or fail.
    openPushTarget(data);
    return;
  }
  showToast({
    icon: 'notifications',
    tone: isEmergency ? 'emergency' : 'primary',
    title,
    message: body,
    onPress: () => openPushTarget(data),
  });
}

function openPushTarget({ type, deviceId, alertId }: PushData): void {
  if (!deviceId) return;
  if (alertId) openAlert({ deviceId, alertId, pushType: type });
  else navigationRef.dispatch(StackActions.push('Device', { deviceId }));
}
