import { MINUTE_MS } from '@nearwell/shared';
import type { PushTokenResponse } from '@nearwell/shared';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { registerPushToken } from '../api/endpoints/pushTokens';
import { hasErrorCode, NetworkError } from '../api/errors';
import { showErrorToast } from '../components/toast';
import { getLocale } from '../localization/i18n';
import { useServices } from '../services/appServices';
import type { PushGateway } from '../services/pushGateway';
import { useConnectionStore } from '../stores/connectionStore';
import { usePushStatusStore } from '../stores/pushStatusStore';

const RETRY_INTERVAL_MS = MINUTE_MS;

/** Keeps the server's push token and the push status current while signed in. */
export function usePushRegistration(): void {
  const { pushGateway } = useServices();
  const { language } = useTranslation().i18n;
  const isOnline = useConnectionStore(({ status }) => status === 'online');

  useEffect(() => {
    const refresh = (): void => void refreshPushStatus(pushGateway);
    refresh();
    const unsubscribeFromToken = pushGateway.onTokenChange(refresh);
    // The user can revoke the permission in system settings at any time.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refresh();
    });
    const retryTimer = setInterval(() => {
      const { status } = usePushStatusStore.getState();
      if (status === 'unavailable' || status === 'unknown') refresh();
    }, RETRY_INTERVAL_MS);
    return () => {
      unsubscribeFromToken();
      appStateSubscription.remove();
      clearInterval(retryTimer);
    };
  }, [pushGateway, language, isOnline]);
}

/** Returns a function that shows the permission prompt, or system settings once it was answered. */
export function useEnablePush(): () => void {
  const { pushGateway } = useServices();
  return () => void enablePush(pushGateway).catch(showErrorToast);
}

async function enablePush(pushGateway: PushGateway): Promise<void> {
  const permission = await pushGateway.getPermission();
  if (permission === 'requestable') await pushGateway.requestPermission();
  else if (permission !== 'granted') await pushGateway.openSettings();
  await refreshPushStatus(pushGateway);
}

async function refreshPushStatus(pushGateway: PushGateway): Promise<void> {
  try {
    const permission = await pushGateway.getPermission();
    if (permission === 'requestable' || permission === 'denied') {
      usePushStatusStore.setState({ status: permission });
      // The server keeps pushing to this token, so an SOS arrives as soon as system settings allow
      // it, even if the app stays closed. The next refresh repeats a failed upload.
      await uploadPushToken(pushGateway, { isPermitted: false }).catch(() => undefined);
      return;
    }
    const { isDeliverable } = await uploadPushToken(pushGateway, { isPermitted: true });
    const deliverableStatus = permission === 'silent' ? 'silent' : 'on';
    usePushStatusStore.setState({ status: isDeliverable ? deliverableStatus : 'unavailable' });
  } catch (error) {
    // During an outage the server keeps the token that it has, so the status stands.
    const isOutage = error instanceof NetworkError || hasErrorCode(error, 'database_unavailable');
    if (!isOutage) usePushStatusStore.setState({ status: 'unavailable' });
  }
}

async function uploadPushToken(
  pushGateway: PushGateway,
  { isPermitted }: { isPermitted: boolean },
): Promise<PushTokenResponse> {
  const pushToken = await pushGateway.register();
  return registerPushToken({ ...pushToken, locale: getLocale(), isPermitted });
}
