import './mapMocks';

import type { MapPin, MapZone } from '@nearwell/app/src/services/map';
import { getDestination } from '@nearwell/shared';
import { act, configure, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';

import { fireMapEvent, HOME, HOME_LAT_LNG, renderMap, setGoogleMapsKey } from './mapSupport';

const PIN: MapPin = { ...HOME, accuracyM: 12, tone: 'live', wearerName: 'Carmen' };

/** Returns zones in a line that runs east from HOME, 1 km apart. */
function buildZones(count: number): MapZone[] {
  return Array.from({ length: count }, (_, index) => {
    const { lat, lng } = getDestination(HOME, index * 1000, 90);
    return { id: `${index}`, name: `Zone ${index}`, centerLat: lat, centerLng: lng, radiusM: 200 };
  });
}

function buildPoints(count: number) {
  return Array.from({ length: count }, (_, index) => ({ lat: 41 + index / 1000, lng: 2 }));
}

function getAvatarMarker() {
  return screen.UNSAFE_getAllByType(Marker)[0]!;
}

// Screen readers get the map's label instead of its overlays.
configure({ defaultIncludeHiddenElements: true });

beforeEach(() => {
  jest.useFakeTimers();
  setGoogleMapsKey(true);
});

describe('the pin', () => {
  it('has an accuracy circle', () => {
    renderMap({ pin: PIN });

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: HOME_LAT_LNG,
      radius: 12,
    });
  });

  it("shows the wearer's initial", () => {
    renderMap({ pin: PIN });

    expect(screen.getByText('C')).toBeOnTheScreen();
  });

  it('moves its bubble and its dot to a new position', () => {
    const { updateProps } = renderMap({ pin: PIN });

    updateProps({ pin: { ...PIN, lat: 41.39 } });

    const latitudes = screen
      .UNSAFE_getAllByType(Marker)
      .map(({ props }) => props.coordinate.latitude);
    expect(latitudes).toEqual([41.39, 41.39]);
  });

  it('draws its dot from a bundled image on Android only', () => {
    renderMap({ pin: { ...PIN, tone: 'stale' } });

    expect('image' in screen.getByTestId('map-pin-stale').props).toBe(Platform.OS === 'android');
  });

  it('stays red for an emergency on a muted map', () => {
    renderMap({ pin: { ...PIN, tone: 'emergency' }, isMuted: true });

    expect(screen.UNSAFE_getByType(Circle).props.fillColor).toMatch(/^#C92A2F/);
  });

  it('stops tracking view changes once it is drawn', () => {
    renderMap({ pin: PIN });

    act(() => jest.runOnlyPendingTimers());

    expect(getAvatarMarker().props.tracksViewChanges).toBe(false);
  });

  it.each<[string, Partial<MapPin>]>([
    ['tone', { tone: 'emergency' }],
    ['photo', { localPhotoUri: 'data:image/jpeg;base64,AAAA' }],
  ])('tracks view changes again when its %s changes', (_property, change) => {
    const { updateProps } = renderMap({ pin: PIN });
    act(() => jest.runOnlyPendingTimers());

    updateProps({ pin: { ...PIN, ...change } });

    expect(getAvatarMarker().props.tracksViewChanges).toBe(true);
  });
});

describe('zones', () => {
  it('each have a circle', () => {
    renderMap({ zones: buildZones(500) });

    expect(screen.getAllByTestId('map-zone')).toHaveLength(500);
  });

  it('have at most 20 labels', () => {
    renderMap({ zones: buildZones(500) });

    expect(screen.getAllByText(/^Zone/)).toHaveLength(20);
  });

  it('get a label when the map comes to rest near them', () => {
    const zones = buildZones(50);
    const { centerLat: latitude, centerLng: longitude } = zones[49]!;
    renderMap({ zones });

    fireMapEvent('regionChangeComplete', { region: { latitude, longitude, latitudeDelta: 0.01 } });

    expect(screen.getByText('Zone 49')).toBeOnTheScreen();
  });

  it('are grey on a muted map', () => {
    renderMap({ zones: buildZones(1), isMuted: true });

    expect(screen.UNSAFE_getByType(Circle).props.strokeColor).toBe('#6B6B6B');
  });
});

describe('a route', () => {
  it('is one line through all points of a segment', () => {
    renderMap({ route: { segments: [buildPoints(1440)], start: HOME } });

    expect(screen.getByTestId('map-route').props.coordinates).toHaveLength(1440);
  });

  it('has a marker at its start and its end only', () => {
    renderMap({ route: { segments: [buildPoints(10)], start: HOME, end: { lat: 42, lng: 2 } } });

    const coordinates = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate);
    expect(coordinates).toEqual([HOME_LAT_LNG, { latitude: 42, longitude: 2 }]);
  });

  it('spans the gap between two segments with a dashed line', () => {
    const points = buildPoints(4);
    renderMap({ route: { segments: [points.slice(0, 2), points.slice(2)], start: HOME } });

    const dashedLine = screen
      .UNSAFE_getAllByType(Polyline)
      .find(({ props }) => props.lineDashPattern);
    expect(dashedLine?.props.coordinates).toEqual([
      { latitude: 41.001, longitude: 2 },
      { latitude: 41.002, longitude: 2 },
    ]);
  });

  it('shows the label of the selected point', () => {
    renderMap({ selectedPoint: { ...HOME, label: '9:26' } });

    expect(screen.getByText('9:26')).toBeOnTheScreen();
  });
});

describe('a poll', () => {
  const renderCircle = jest.spyOn(Circle.prototype, 'render');
  const renderMarker = jest.spyOn(Marker.prototype, 'render');

  it('re-renders no overlay when its data is equal', () => {
    const { updateProps } = renderMap({ pin: PIN, zones: buildZones(30) });
    jest.clearAllMocks();

    updateProps({ pin: { ...PIN }, zones: buildZones(30) });

    expect(renderCircle).not.toHaveBeenCalled();
    expect(renderMarker).not.toHaveBeenCalled();
  });

  it('re-renders the accuracy circle but no zone when the pin moves', () => {
    const { updateProps } = renderMap({ pin: PIN, zones: buildZones(30) });
    jest.clearAllMocks();

    updateProps({ pin: { ...PIN, lat: 41.39 } });

    expect(renderCircle).toHaveBeenCalledTimes(1);
  });
});
