import type { TileColors } from '@nearwell/app/src/components/map/tileColors';
import { memo } from 'react';
import { Path, Rect } from 'react-native-svg';

import { formatPath } from './projection';
import type { Projection } from './projection';
import { getStreetLayout } from './streetLayout';

const STREET_WIDTH_M = 17;
const AVENUE_WIDTH_M = 30;
const AVENUE_CASING_RATIO = 1.5;

export type StreetColors = Pick<TileColors, 'land' | 'street' | 'avenue' | 'park'>;

interface StreetLayerProps {
  projection: Projection;
  colors: StreetColors;
}

/** Stands in for the map provider's tiles. */
export const StreetLayer = memo(function StreetLayer({ projection, colors }: StreetLayerProps) {
  const { pointsPerMeter, streets, crossings, parks, avenues } = getStreetLayout(projection);
  const streetWidth = Math.max(1.2, STREET_WIDTH_M * pointsPerMeter);
  const avenueWidth = Math.max(2.5, AVENUE_WIDTH_M * pointsPerMeter);
  const avenuePath = formatPath(avenues);
  return (
    <>
      <Rect {...projection.size} fill={colors.land} />
      <Path d={formatPath(parks)} fill={colors.park} />
      <Path d={formatPath(streets)} stroke={colors.street} strokeWidth={streetWidth} />
      <Path d={formatPath(crossings)} fill={colors.street} />
      <Path d={avenuePath} stroke={colors.street} strokeWidth={avenueWidth * AVENUE_CASING_RATIO} />
      <Path d={avenuePath} stroke={colors.avenue} strokeWidth={avenueWidth} />
    </>
  );
});
