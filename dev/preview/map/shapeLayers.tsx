import {
  getAccuracyFill,
  ROUTE_GAP_DASH_PATTERN,
  strokeWidths,
} from '@nearwell/app/src/components/map/overlayStyle';
import type { OverlayColors } from '@nearwell/app/src/components/map/overlayStyle';
import { getRouteGaps } from '@nearwell/app/src/components/map/routeGaps';
import type { MapPin, MapRoute, MapZone } from '@nearwell/app/src/services/map';
import { getZoneCenter } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { formatPath } from './projection';
import type { Projection } from './projection';

interface LayerProps {
  projection: Projection;
  colors: OverlayColors;
}

export const ZoneLayer = memo(function ZoneLayer({
  zones,
  projection,
  colors,
}: LayerProps & { zones: readonly MapZone[] }) {
  const { width, height } = projection.size;
  return (
    <G fill={colors.zoneFill} stroke={colors.zoneStroke} strokeWidth={strokeWidths.zone}>
      {zones.map((zone) => {
        const { x, y } = projection.toScreenPoint(getZoneCenter(zone));
        const radius = zone.radiusM * projection.getPointsPerMeter(zone.centerLat);
        const isVisible = x > -radius && x < width + radius && y > -radius && y < height + radius;
        return isVisible && <Circle key={zone.id} testID="map-zone" cx={x} cy={y} r={radius} />;
      })}
    </G>
  );
});

export const RouteLayer = memo(function RouteLayer({
  route,
  projection,
  colors,
}: LayerProps & { route: MapRoute }) {
  const projectLines = (lines: Coordinates[][]): string =>
    formatPath(lines.map((line) => line.map(projection.toScreenPoint)));
  const segmentPath = projectLines(route.segments);
  return (
    <G fill="none" stroke={colors.route}>
      <Path
        d={projectLines(getRouteGaps(route))}
        strokeWidth={strokeWidths.routeGap}
        strokeDasharray={ROUTE_GAP_DASH_PATTERN}
      />
      <G strokeLinecap="round" strokeLinejoin="round">
        <Path d={segmentPath} stroke={colors.routeCasing} strokeWidth={strokeWidths.routeCasing} />
        <Path testID="map-route" d={segmentPath} strokeWidth={strokeWidths.route} />
      </G>
    </G>
  );
});

export function AccuracyLayer({
  pin,
  projection,
  colors,
}: LayerProps & { pin: MapPin }): ReactElement {
  const { x, y } = projection.toScreenPoint(pin);
  const radius = pin.accuracyM * projection.getPointsPerMeter(pin.lat);
  return <Circle cx={x} cy={y} r={radius} fill={getAccuracyFill(colors.pin[pin.tone])} />;
}
