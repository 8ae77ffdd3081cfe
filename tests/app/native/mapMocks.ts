// Makes Jest resemble a build with Google Maps. Import this before the map.
import { UIManager } from 'react-native';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { ios: true, android: true } } },
}));

// react-native-maps asks once, on import, whether the iOS build includes Google Maps.
jest.spyOn(UIManager, 'hasViewManagerConfig').mockImplementation((name) => name === 'AIRGoogleMap');
