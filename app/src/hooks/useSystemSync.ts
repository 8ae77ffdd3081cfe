import { resolveLocale } from '@nearwell/shared';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { changeLanguage } from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { checkConnection } from '../api/checkConnection';
import { markOffline, useConnectionStore } from '../stores/connectionStore';

// NetInfo otherwise polls a third-party URL. The app judges reachability by its own requests.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Follows the phone's language, foreground state and connectivity. */
export function useSystemSync(): void {
  const locale = resolveLocale(useLocales()[0].languageTag);

  useEffect(() => {
    void changeLanguage(locale);
  }, [locale]);

  useEffect(() => {
    // Queries stop polling in the background, and reload on return.
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState !== 'background');
    });
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        onlineManager.setOnline(isConnected !== false);
        if (isConnected === false) markOffline();
        // While signed out, no poll would end the "offline" status.
        else if (useConnectionStore.getState().status === 'offline') void checkConnection();
      }),
    [],
  );
}
