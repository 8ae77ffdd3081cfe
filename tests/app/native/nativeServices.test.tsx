import '@nearwell/app/src/localization/i18n';

import { createNativeServices } from '@nearwell/app/src/services/native/createNativeServices';
import { NativeMap } from '@nearwell/app/src/services/native/NativeMap';
import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-ssl-public-key-pinning', () => ({
  isSslPinningAvailable: () => true,
  initializeSslPinning: jest.fn(),
}));

function createServices({ hasMapsKey = true } = {}) {
  Constants.expoConfig!.extra = {
    apiUrl: 'https://api.nearwell.example',
    apiKeyPins: ['current-pin', 'backup-pin'],
    hasGoogleMapsKey: { ios: hasMapsKey, android: hasMapsKey },
  };
  return createNativeServices();
}

describe('createNativeServices', () => {
  it('pins the host that it gives the app as its API', async () => {
    const { apiUrl, keyPinning } = createServices();

    await keyPinning.initialize();

    expect(initializeSslPinning).toHaveBeenCalledWith({
      [new URL(apiUrl).hostname]: { publicKeyHashes: ['current-pin', 'backup-pin'] },
    });
  });

  it('provides the native map when the build has a Maps key', () => {
    expect(createServices().MapView).toBe(NativeMap);
  });

  if (Platform.OS === 'android') {
    it('says that the map is unavailable when the build has no Maps key', async () => {
      const { MapView } = createServices({ hasMapsKey: false });

      render(
        <MapView accessibilityLabel="Map" camera={{ center: { lat: 0, lng: 0 }, radiusM: 200 }} />,
      );

      expect(await screen.findByText('The map is unavailable')).toBeOnTheScreen();
    });
  }
});
