import type { Coordinates } from '@nearwell/shared';

import type { MapRoute } from '../../services/map';

export type RouteGap = [from: Coordinates, to: Coordinates];

/** Returns the lines from the end of each segment to the start of the next. */
export function getRouteGaps({ segments }: MapRoute): RouteGap[] {
  return segments.flatMap((segment, index): RouteGap[] => {
    const from = segment.at(-1);
    const to = segments[index + 1]?.[0];
    return from && to ? [[from, to]] : [];
  });
}
