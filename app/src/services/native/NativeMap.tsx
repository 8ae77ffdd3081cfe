import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import type { LatLng, MapType } from 'react-native-maps';

import { toCoordinates } from './map/conversions';
import { createGoogleMapStyle } from './map/googleMapStyle';
import { PinOverlay } from './map/PinOverlay';
import { hasGoogleMaps } from './map/provider';
import { RouteOverlay } from './map/RouteOverlay';
import { SelectedPointOverlay } from './map/SelectedPointOverlay';
import { useMapCamera } from './map/useMapCamera';
import { ZonesOverlay } from './map/ZonesOverlay';
import { MapFrame } from '../../components/map/MapFrame';
import { getOverlayColors, getOverlayTheme } from '../../components/map/overlayStyle';
import { UnavailableMap } from '../../components/map/UnavailableMap';
import type { MapSize } from '../../components/map/viewport';
import { useIsDarkTheme } from '../../styles/useColors';
import type { MapProps } from '../map';

/** An Android build without a Google Maps key crashes when a map mounts. */
export function canMountNativeMap(): boolean {
  return Platform.OS === 'ios' || hasGoogleMaps();
}

export function NativeMap(props: MapProps): ReactElement {
  const isDarkTheme = useIsDarkTheme();
  // Android detaches the views of a screen that loses focus. react-native-maps creates the map
  // again on each reattachment, and loses its overlays if it is detached before that has finished.
  const shouldMountMap = useIsFocused() || Platform.OS !== 'android';
  return (
    // A failing map must not take an SOS screen down with it.
    <ErrorBoundary fallback={<UnavailableMap {...props} />}>
      <MapFrame accessibilityLabel={props.accessibilityLabel}>
        {(size) =>
          shouldMountMap && (
            // Android reads `userInterfaceStyle` only when it creates the map, hence the key.
            <SizedMap key={String(isDarkTheme)} {...props} size={size} isDarkTheme={isDarkTheme} />
          )
        }
      </MapFrame>
    </ErrorBoundary>
  );
}

interface SizedMapProps extends MapProps {
  size: MapSize;
  isDarkTheme: boolean;
}

function SizedMap({ size, isDarkTheme, ...props }: SizedMapProps): ReactElement {
  const { pin, zones, route, selectedPoint, onPress, onLongPress } = props;
  const { isSatellite = false, isMuted = false, isStatic = false } = props;
  const mapRef = useRef<MapView>(null);
  const { viewport, cameraProps } = useMapCamera(mapRef, size, props);
  const overlayTheme = getOverlayTheme(isDarkTheme, isSatellite);
  const colors = getOverlayColors(overlayTheme, isMuted);

  function handlePress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPress?.(toCoordinates(nativeEvent.coordinate));
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, isStatic && styles.static]}>
      <MapView
        ref={mapRef}
        {...cameraProps}
        style={StyleSheet.absoluteFill}
        provider={hasGoogleMaps() ? PROVIDER_GOOGLE : undefined}
        mapType={getMapType(isSatellite, isMuted)}
        customMapStyle={createGoogleMapStyle(isDarkTheme, isMuted)}
        userInterfaceStyle={isDarkTheme ? 'dark' : 'light'}
        scrollEnabled={!isStatic}
        zoomEnabled={!isStatic}
        // North stays up, because the app describes positions by compass direction.
        rotateEnabled={false}
        pitchEnabled={false}
        showsIndoors={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={handlePress}
        // A marker or a place name consumes a tap that was meant for the route under it.
        onMarkerPress={handlePress}
        onPoiClick={handlePress}
        onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinates(nativeEvent.coordinate))}
      >
        {zones && <ZonesOverlay zones={zones} viewport={viewport} pin={pin} colors={colors} />}
        {route && <RouteOverlay route={route} colors={colors} />}
        {pin && <PinOverlay {...pin} theme={overlayTheme} />}
        {selectedPoint && <SelectedPointOverlay {...selectedPoint} colors={colors} />}
      </MapView>
    </View>
  );
}

function getMapType(isSatellite: boolean, isMuted: boolean): MapType {
  if (isSatellite) return 'hybrid';
  // Apple Maps ignores `customMapStyle`.
  return isMuted && !hasGoogleMaps() ? 'mutedStandard' : 'standard';
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
