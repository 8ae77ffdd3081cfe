import { getZoneCenter } from '@nearwell/shared';
import type { Coordinates, ZoneCircle } from '@nearwell/shared';
import { memo } from 'react';
import { Circle } from 'react-native-maps';

import { toLatLng } from './conversions';
import { ViewMarker } from './ViewMarker';
import { zIndexes } from './zIndexes';
import { ZoneLabel } from '../../../components/map/markerLabels';
import { strokeWidths } from '../../../components/map/overlayStyle';
import type { OverlayColors } from '../../../components/map/overlayStyle';
import type { Viewport } from '../../../components/map/viewport';
import { selectZoneLabels } from '../../../components/map/zoneLabels';
import type { MapZone } from '../../map';

interface ZonesOverlayProps {
  zones: readonly MapZone[];
  viewport: Viewport;
  /** The position that the labels avoid. */
  pin?: Coordinates;
  colors: OverlayColors;
}

/** Each circle and label takes primitive props, so that editing one zone re-renders no other. */
export const ZonesOverlay = memo(function ZonesOverlay({
  zones,
  viewport,
  pin,
  colors,
}: ZonesOverlayProps) {
  return (
    <>
      {zones.map((zone) => (
        <ZoneShape key={zone.id} {...zone} colors={colors} />
      ))}
      {selectZoneLabels(zones, viewport, pin).map(({ zoneId, text, position }) => (
        <ZoneLabelMarker key={zoneId} {...position} text={text} colors={colors} />
      ))}
    </>
  );
});

const ZoneShape = memo(function ZoneShape({
  colors,
  ...zone
}: ZoneCircle & { colors: OverlayColors }) {
  return (
    <Circle
      testID="map-zone"
      center={toLatLng(getZoneCenter(zone))}
      radius={zone.radiusM}
      fillColor={colors.zoneFill}
      strokeColor={colors.zoneStroke}
      strokeWidth={strokeWidths.zone}
      zIndex={zIndexes.zone}
    />
  );
});

const ZoneLabelMarker = memo(function ZoneLabelMarker({
  text,
  colors,
  ...position
}: Coordinates & { text: string; colors: OverlayColors }) {
  return (
    <ViewMarker
      position={position}
      zIndex={zIndexes.zoneLabel}
      appearanceKey={[colors.zoneStroke, text].join()}
    >
      <ZoneLabel text={text} colors={colors} />
    </ViewMarker>
  );
});
