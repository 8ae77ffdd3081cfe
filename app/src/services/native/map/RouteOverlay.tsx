import { getDistanceM } from '@nearwell/shared';
import { Fragment, memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { toLatLng } from './conversions';
import { hasGoogleMaps } from './provider';
import { ViewMarker } from './ViewMarker';
import { zIndexes } from './zIndexes';
import { RouteEndDot, RouteStartDot } from '../../../components/map/markerDots';
import { ROUTE_GAP_DASH_PATTERN, strokeWidths } from '../../../components/map/overlayStyle';
import type { OverlayColors } from '../../../components/map/overlayStyle';
import { getRouteGaps } from '../../../components/map/routeGaps';
import type { RouteGap } from '../../../components/map/routeGaps';
import type { MapRoute } from '../../map';

const IOS_DASH_COUNT = 12;

interface RouteOverlayProps {
  route: MapRoute;
  colors: OverlayColors;
}

export const RouteOverlay = memo(function RouteOverlay({ route, colors }: RouteOverlayProps) {
  return (
    <>
      {getRouteGaps(route).map((gap, index) => (
        <Polyline
          key={index}
          coordinates={gap.map(toLatLng)}
          strokeColor={colors.route}
          strokeWidth={strokeWidths.routeGap}
          lineCap="butt"
          lineDashPattern={getDashPattern(gap)}
          zIndex={zIndexes.routeCasing}
        />
      ))}
      {route.segments.map((segment, index) => {
        const coordinates = segment.map(toLatLng);
        return (
          <Fragment key={index}>
            <Polyline
              coordinates={coordinates}
              strokeColor={colors.routeCasing}
              strokeWidth={strokeWidths.routeCasing}
              zIndex={zIndexes.routeCasing}
            />
            <Polyline
              testID="map-route"
              coordinates={coordinates}
              strokeColor={colors.route}
              strokeWidth={strokeWidths.route}
              zIndex={zIndexes.route}
            />
          </Fragment>
        );
      })}
      <ViewMarker position={route.start} zIndex={zIndexes.routeStart} appearanceKey={colors.route}>
        <RouteStartDot colors={colors} />
      </ViewMarker>
      {route.end && (
        <ViewMarker position={route.end} zIndex={zIndexes.routeEnd} appearanceKey={colors.routeEnd}>
          <RouteEndDot colors={colors} />
        </ViewMarker>
      )}
    </>
  );
});

/** The unit is pixels on Android, points on Apple Maps, and meters on Google Maps for iOS. */
function getDashPattern([from, to]: RouteGap): number[] {
  if (Platform.OS === 'android') {
    return ROUTE_GAP_DASH_PATTERN.map((length) => PixelRatio.getPixelSizeForLayoutSize(length));
  }
  if (!hasGoogleMaps()) return ROUTE_GAP_DASH_PATTERN;
  const dashLengthM = Math.max(1, getDistanceM(from, to) / (2 * IOS_DASH_COUNT));
  return [dashLengthM, dashLengthM];
}
