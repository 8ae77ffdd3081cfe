import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { configureHttpClient } from './api/httpClient';
import { ToastHost } from './components/toast';
import { useSystemSync } from './hooks/useSystemSync';
import { RootNavigator } from './navigation/RootNavigator';
import { RenderErrorScreen } from './screens/startup/RecoveryScreens';
import { ServicesContext } from './services/appServices';
import type { AppServices } from './services/appServices';
import { endSession, restoreSession } from './session';
import { markInsecure } from './stores/connectionStore';
import { fontAssets } from './styles/typography';

interface AppProps {
  services: AppServices;
}

/** The entry point renders this inside a provider of safe area insets. */
export function App({ services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialIcons.font });
  useSystemSync();

  useEffect(() => {
    const { apiUrl, keyPinning, tokenStorage } = services;
    configureHttpClient({
      apiUrl,
      keyPinning,
      onSessionRejected: () => void endSession(tokenStorage, { wasEndedByServer: true }),
    });
    void restoreSession(tokenStorage);
    return keyPinning.onMismatch(markInsecure);
  }, [services]);

  // If a font fails to load, the app runs with the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary FallbackComponent={RenderErrorScreen}>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
