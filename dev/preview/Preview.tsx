import { App } from '@nearwell/app/src/App';
import { UnavailableMap } from '@nearwell/app/src/components/map/UnavailableMap';
import type { AppServices } from '@nearwell/app/src/services/appServices';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SvgMap } from './map/SvgMap';
import { parameters } from './parameters';
import { fakeDialer } from './services/fakeDialer';
import { localTokenStorage } from './services/localTokenStorage';
import { deniedPhotoPicker, filePhotoPicker } from './services/photoPickers';
import { disabledKeyPinning, failingKeyPinning } from '../services/fakeKeyPinning';
import { FakePushGateway, RefusingPushGateway } from '../services/FakePushGateway';
import { loadPushToken } from '../services/loadPushToken';

const pushOptions = {
  apiUrl: parameters.api,
  token: loadPushToken(),
  permission: parameters.push,
  overridesDoNotDisturb: parameters.doNotDisturb !== 'blocking',
};

const services: AppServices = {
  apiUrl: parameters.api,
  MapView: parameters.map === 'unavailable' ? UnavailableMap : SvgMap,
  pushGateway:
    parameters.push === 'denied'
      ? new RefusingPushGateway(pushOptions)
      : new FakePushGateway(pushOptions),
  tokenStorage: localTokenStorage,
  dialer: fakeDialer,
  photoPicker: parameters.photos === 'denied' ? deniedPhotoPicker : filePhotoPicker,
  keyPinning: parameters.pinning === 'failed' ? failingKeyPinning : disabledKeyPinning,
};

export function Preview(): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={parameters.insets}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
