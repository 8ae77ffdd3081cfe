import { App } from '@nearwell/app/src/App';
import type { AppServices } from '@nearwell/app/src/services/appServices';
import { libraryPhotoPicker } from '@nearwell/app/src/services/native/libraryPhotoPicker';
import { canMountNativeMap, NativeMap } from '@nearwell/app/src/services/native/NativeMap';
import { secureTokenStorage } from '@nearwell/app/src/services/native/secureTokenStorage';
import { systemDialer } from '@nearwell/app/src/services/native/systemDialer';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DEV_PORTS } from '../ports';
import { SvgMap } from '../preview/map/SvgMap';
import { disabledKeyPinning } from '../services/fakeKeyPinning';
import { FakePushGateway } from '../services/FakePushGateway';
import { loadPushToken } from '../services/loadPushToken';

const apiUrl = getDevApiUrl();

const services: AppServices = {
  apiUrl,
  MapView: canMountNativeMap() ? NativeMap : SvgMap,
  pushGateway: new FakePushGateway({ apiUrl, token: loadPushToken() }),
  tokenStorage: secureTokenStorage,
  dialer: systemDialer,
  photoPicker: libraryPhotoPicker,
  keyPinning: disabledKeyPinning,
};

export function PhoneRoot(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

/** The dev API runs on the same computer as Metro. */
function getDevApiUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri)
    throw new Error('expoConfig.hostUri is missing: load this entry from `npm run dev`');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEV_PORTS.api}`;
}
