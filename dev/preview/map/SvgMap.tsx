import { MapFrame } from '@nearwell/app/src/components/map/MapFrame';
import { getOverlayColors, getOverlayTheme } from '@nearwell/app/src/components/map/overlayStyle';
import { getTileColors } from '@nearwell/app/src/components/map/tileColors';
import { NO_PADDING } from '@nearwell/app/src/components/map/viewport';
import type { MapSize } from '@nearwell/app/src/components/map/viewport';
import { selectZoneLabels } from '@nearwell/app/src/components/map/zoneLabels';
import type { MapProps } from '@nearwell/app/src/services/map';
import { useIsDarkTheme } from '@nearwell/app/src/styles/useColors';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { GestureLayer } from './GestureLayer';
import { MarkerLayer } from './MarkerLayer';
import { AccuracyLayer, RouteLayer, ZoneLayer } from './shapeLayers';
import { StreetLayer } from './StreetLayer';
import type { StreetColors } from './StreetLayer';
import { useViewport } from './useViewport';

const SATELLITE_COLORS: StreetColors = {
  land: '#5E5148',
  street: '#33383A',
  avenue: '#454A4B',
  park: '#2F4A2C',
};

/** Stands in for the native map: the app's overlays on an invented street grid. */
export function SvgMap(props: MapProps): ReactElement {
  return (
    <MapFrame accessibilityLabel={props.accessibilityLabel}>
      {(size) => <SizedSvgMap {...props} size={size} />}
    </MapFrame>
  );
}

function SizedSvgMap({
  size,
  camera,
  padding = NO_PADDING,
  pin,
  zones,
  route,
  selectedPoint,
  isSatellite = false,
  isMuted = false,
  isStatic = false,
  onPress,
  onLongPress,
  onUserMove,
}: MapProps & { size: MapSize }): ReactElement {
  const isDarkTheme = useIsDarkTheme();
  const controls = useViewport(camera, size, padding);
  const { viewport, projection } = controls;
  const zoneLabels = useMemo(
    () => selectZoneLabels(zones ?? [], viewport, pin),
    [zones, viewport, pin],
  );
  const colors = getOverlayColors(getOverlayTheme(isDarkTheme, isSatellite), isMuted);
  const streetColors = isSatellite ? SATELLITE_COLORS : getTileColors(isDarkTheme, isMuted);

  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
        <Svg {...size}>
          <StreetLayer projection={projection} colors={streetColors} />
          {zones && <ZoneLayer zones={zones} projection={projection} colors={colors} />}
          {pin && <AccuracyLayer pin={pin} projection={projection} colors={colors} />}
          {route && <RouteLayer route={route} projection={projection} colors={colors} />}
        </Svg>
        <MarkerLayer
          pin={pin}
          route={route}
          selectedPoint={selectedPoint}
          zoneLabels={zoneLabels}
          projection={projection}
          colors={colors}
        />
      </View>
      {!isStatic && (
        <GestureLayer
          controls={controls}
          onPress={onPress}
          onLongPress={onLongPress}
          onUserMove={onUserMove}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
