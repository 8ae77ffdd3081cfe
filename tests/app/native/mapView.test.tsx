import './mapMocks';

import { canMountNativeMap } from '@nearwell/app/src/services/native/NativeMap';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import {
  fireMapEvent,
  getMapViewProps,
  HOME,
  HOME_LAT_LNG,
  renderLoadingMap,
  renderMap,
  setGoogleMapsKey,
} from './mapSupport';

const PADDING = { top: 100, bottom: 480 };

const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();

beforeEach(() => {
  jest.clearAllMocks();
  setGoogleMapsKey(true);
});

describe('the provider', () => {
  it('is Google when the build has a key', () => {
    renderMap();

    expect(getMapViewProps().provider).toBe('google');
  });

  it('can mount without a key on iOS only', () => {
    setGoogleMapsKey(false);

    expect(canMountNativeMap()).toBe(Platform.OS === 'ios');
  });

  it("is the platform's default without a key", () => {
    setGoogleMapsKey(false);

    renderMap();

    expect(getMapViewProps().provider).toBeUndefined();
  });
});

describe('before the map is ready', () => {
  it('sets no padding', () => {
    renderLoadingMap({ padding: PADDING });

    expect(getMapViewProps().mapPadding).toBeUndefined();
  });

  it('defers a camera change until it is ready', () => {
    const { updateProps } = renderLoadingMap();

    updateProps({ camera: { center: { lat: 40, lng: 2 }, radiusM: 360 } });
    fireMapEvent('mapReady');

    expect(setCamera.mock.calls).toMatchObject([[{ center: { latitude: 40, longitude: 2 } }]]);
  });
});

describe('the camera', () => {
  it('is centered between the paddings', () => {
    renderMap({ padding: PADDING });

    expect(getMapViewProps().mapPadding).toEqual({ ...PADDING, left: 0, right: 0 });
  });

  it('fits a 720 m circle into 360 points at zoom level 15.84', () => {
    renderMap();

    expect(setCamera.mock.lastCall?.[0].zoom).toBeCloseTo(15.84);
  });

  it('zooms out one level when new padding halves the room', () => {
    const { updateProps } = renderMap();

    updateProps({ padding: PADDING });

    expect(setCamera.mock.lastCall?.[0].zoom).toBeCloseTo(14.84);
  });

  it('keeps its zoom level for a circle that crosses the antimeridian', () => {
    renderMap({ camera: { center: { ...HOME, lng: 179.9999 }, radiusM: 360 } });

    expect(setCamera.mock.lastCall?.[0].zoom).toBeCloseTo(15.84);
  });

  it('is fitted as a region on Apple Maps', () => {
    setGoogleMapsKey(false);

    renderMap();

    expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({
      ...HOME_LAT_LNG,
      latitudeDelta: expect.closeTo(0.0144, 4),
    });
  });

  it('stays where the user moved it when the padding changes', () => {
    const { updateProps } = renderMap();
    fireMapEvent('regionChangeStart', { isGesture: true });
    setCamera.mockClear();

    updateProps({ padding: PADDING });

    expect(setCamera).not.toHaveBeenCalled();
  });

  it('animates to a new camera object after the user moved it', () => {
    const { updateProps } = renderMap();
    fireMapEvent('regionChangeStart', { isGesture: true });

    updateProps({ camera: { center: HOME, radiusM: 360 } });

    expect(animateCamera.mock.lastCall?.[0].center).toEqual(HOME_LAT_LNG);
  });

  it('is fitted again when a reattached view reports readiness', () => {
    renderMap();

    fireMapEvent('mapReady');

    expect(setCamera).toHaveBeenCalledTimes(2);
  });
});

describe('gestures', () => {
  it.each([
    { isGesture: true, expectedCallCount: 1 },
    { isGesture: false, expectedCallCount: 0 },
  ])(
    'call onUserMove $expectedCallCount times when isGesture is $isGesture',
    ({ isGesture, expectedCallCount }) => {
      const onUserMove = jest.fn();
      renderMap({ onUserMove });

      fireMapEvent('regionChangeStart', { isGesture });

      expect(onUserMove).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it.each(['press', 'markerPress', 'poiClick'])('report the position of a %s', (eventName) => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireMapEvent(eventName, { coordinate: HOME_LAT_LNG });

    expect(onPress).toHaveBeenCalledWith(HOME);
  });

  it('report the position of a long press', () => {
    const onLongPress = jest.fn();
    renderMap({ onLongPress });

    fireMapEvent('longPress', { coordinate: HOME_LAT_LNG });

    expect(onLongPress).toHaveBeenCalledWith(HOME);
  });
});
