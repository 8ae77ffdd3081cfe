import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotSizes, getAccuracyFill, MARKER_OUTLINE_COLOR } from './overlayStyle';
import type { OverlayColors } from './overlayStyle';
import type { MapPoint, PinTone } from '../../services/map';
import { radii } from '../../styles/layout';
import { Icon } from '../Icon';

interface DotProps {
  colors: OverlayColors;
}

export function PositionDot({ tone, colors }: DotProps & { tone: PinTone }): ReactElement {
  const color = colors.pin[tone];
  return (
    <View style={[styles.halo, { backgroundColor: getAccuracyFill(color) }]}>
      <View testID={`map-pin-${tone}`} style={[styles.position, { backgroundColor: color }]} />
    </View>
  );
}

export function RouteStartDot({ colors }: DotProps): ReactElement {
  return <View style={[styles.routeStart, { borderColor: colors.route }]} />;
}

export function RouteEndDot({ colors }: DotProps): ReactElement {
  return (
    <View style={[styles.iconDot, { backgroundColor: colors.routeEnd }]}>
      <Icon name="flag" size={16} color="onEmergency" />
    </View>
  );
}

/** A point without a label is a zone's centre. Its cross tells it from the wearer's dot. */
export function SelectedPointDot({ point, colors }: DotProps & { point: MapPoint }): ReactElement {
  const borderColor = colors.routeCasing;
  if (point.label) {
    return (
      <View style={[styles.selectedPoint, { backgroundColor: colors.selection, borderColor }]} />
    );
  }
  return (
    <View style={[styles.iconDot, { backgroundColor: colors.routeEnd }]}>
      <Icon name="add" size={18} color="onEmergency" />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: dotSizes.haloDiameter,
    height: dotSizes.haloDiameter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  position: {
    width: dotSizes.diameter,
    height: dotSizes.diameter,
    borderWidth: dotSizes.outlineWidth,
    borderColor: MARKER_OUTLINE_COLOR,
    borderRadius: radii.pill,
  },
  routeStart: {
    width: 22,
    height: 22,
    borderWidth: 5,
    borderRadius: radii.pill,
    backgroundColor: MARKER_OUTLINE_COLOR,
  },
  iconDot: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: dotSizes.outlineWidth,
    borderColor: MARKER_OUTLINE_COLOR,
    borderRadius: radii.pill,
  },
  selectedPoint: {
    width: 20,
    height: 20,
    borderWidth: dotSizes.outlineWidth,
    borderRadius: radii.pill,
  },
});
