import { AvatarBubble } from '@nearwell/app/src/components/map/AvatarBubble';
import {
  PositionDot,
  RouteEndDot,
  RouteStartDot,
  SelectedPointDot,
} from '@nearwell/app/src/components/map/markerDots';
import { PointLabel, ZoneLabel } from '@nearwell/app/src/components/map/markerLabels';
import type { OverlayColors } from '@nearwell/app/src/components/map/overlayStyle';
import type { PositionedZoneLabel } from '@nearwell/app/src/components/map/zoneLabels';
import type { MapProps } from '@nearwell/app/src/services/map';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Projection, ScreenPoint } from './projection';

/** In points. Larger than any marker, so that flexbox can align one without measuring it. */
const MARKER_BOX_SIZE = 240;

interface MarkerLayerProps extends Pick<MapProps, 'pin' | 'route' | 'selectedPoint'> {
  zoneLabels: PositionedZoneLabel[];
  projection: Projection;
  colors: OverlayColors;
}

export function MarkerLayer({
  pin,
  route,
  selectedPoint,
  zoneLabels,
  projection: { toScreenPoint },
  colors,
}: MarkerLayerProps): ReactElement {
  return (
    <>
      {zoneLabels.map(({ zoneId, text, position }) => (
        <Marker key={zoneId} point={toScreenPoint(position)}>
          <ZoneLabel text={text} colors={colors} />
        </Marker>
      ))}
      {route && (
        <Marker point={toScreenPoint(route.start)}>
          <RouteStartDot colors={colors} />
        </Marker>
      )}
      {route?.end && (
        <Marker point={toScreenPoint(route.end)}>
          <RouteEndDot colors={colors} />
        </Marker>
      )}
      {pin && (
        <>
          <Marker point={toScreenPoint(pin)}>
            <PositionDot tone={pin.tone} colors={colors} />
          </Marker>
          <Marker point={toScreenPoint(pin)} isAbovePoint>
            <AvatarBubble pin={pin} colors={colors} />
          </Marker>
        </>
      )}
      {selectedPoint && (
        <Marker point={toScreenPoint(selectedPoint)}>
          <SelectedPointDot point={selectedPoint} colors={colors} />
        </Marker>
      )}
      {selectedPoint?.label ? (
        <Marker point={toScreenPoint(selectedPoint)} isAbovePoint>
          <PointLabel text={selectedPoint.label} colors={colors} />
        </Marker>
      ) : null}
    </>
  );
}

interface MarkerProps extends PropsWithChildren {
  point: ScreenPoint;
  isAbovePoint?: boolean;
}

function Marker({ point, isAbovePoint = false, children }: MarkerProps): ReactElement {
  const alignment = isAbovePoint ? styles.abovePoint : styles.onPoint;
  return <View style={[styles.box, alignment, { left: point.x, top: point.y }]}>{children}</View>;
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    marginLeft: -MARKER_BOX_SIZE / 2,
  },
  onPoint: { justifyContent: 'center', marginTop: -MARKER_BOX_SIZE / 2 },
  abovePoint: { justifyContent: 'flex-end', marginTop: -MARKER_BOX_SIZE },
});
