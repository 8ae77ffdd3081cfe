import { getReleaseExtra } from './configExtra';
import { createKeyPinning } from './createKeyPinning';
import { createPushGateway } from './createPushGateway';
import { libraryPhotoPicker } from './libraryPhotoPicker';
import { canMountNativeMap, NativeMap } from './NativeMap';
import { secureTokenStorage } from './secureTokenStorage';
import { systemDialer } from './systemDialer';
import { UnavailableMap } from '../../components/map/UnavailableMap';
import type { AppServices } from '../appServices';

export function createNativeServices(): AppServices {
  const extra = getReleaseExtra();
  return {
    apiUrl: extra.apiUrl,
    MapView: canMountNativeMap() ? NativeMap : UnavailableMap,
    pushGateway: createPushGateway(extra),
    tokenStorage: secureTokenStorage,
    dialer: systemDialer,
    photoPicker: libraryPhotoPicker,
    keyPinning: createKeyPinning(extra.apiUrl, extra.apiKeyPins),
  };
}
