import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';
import { navigationRef } from './navigationRef';
import { SessionListeners } from './SessionListeners';
import { SheetHost } from '../components/SheetHost';
import { createPersistOptions, createQueryClient } from '../queries/queryClient';
import { KeystoreErrorScreen } from '../screens/startup/RecoveryScreens';
import { useSessionStore } from '../stores/sessionStore';
import { useColors, useIsDarkTheme } from '../styles/useColors';

export function RootNavigator(): ReactElement | null {
  const session = useSessionStore();
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (session.status !== 'restoring') SplashScreen.hide();
  }, [session.status]);

  switch (session.status) {
    case 'restoring':
      return null;
    case 'unreadable':
      return <KeystoreErrorScreen />;
    case 'signed_out':
      return <SignedOutRoot />;
    case 'signed_in':
      // The key gives each session, and each restart, its own query cache and navigation state.
      return (
        <SignedInRoot
          key={`${session.token}:${restartCount}`}
          onRestart={() => setRestartCount(restartCount + 1)}
        />
      );
  }
}

function SignedOutRoot(): ReactElement {
  const theme = useNavigationTheme();
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SheetHost>
        <NavigationContainer theme={theme}>
          <AuthNavigator />
        </NavigationContainer>
      </SheetHost>
    </QueryClientProvider>
  );
}

function SignedInRoot({ onRestart }: { onRestart: () => void }): ReactElement {
  const theme = useNavigationTheme();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SheetHost>
        <NavigationContainer
          ref={navigationRef}
          theme={theme}
          onReady={() => setIsNavigationReady(true)}
        >
          <MainNavigator onRestart={onRestart} />
        </NavigationContainer>
      </SheetHost>
      {isNavigationReady && <SessionListeners />}
    </PersistQueryClientProvider>
  );
}

function useNavigationTheme(): Theme {
  const { background } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}
