import type { Coordinates } from '@nearwell/shared';

import type { Period } from './periods';
import { isApproximate } from './track';
import type { MapRoute } from '../../services/map';

/** The line breaks wherever the way is unknown. Without an accurate fix there is no route. */
export function buildRoute(periods: readonly Period[]): MapRoute | undefined {
  const lines: Coordinates[][] = [[]];
  for (const period of periods) {
    if (period.kind === 'trip') lines.at(-1)?.push(...period.path);
    else if (period.kind === 'gap' || isApproximate(period.position)) lines.push([]);
    else lines.at(-1)?.push(period.position);
  }

  const [start, ...laterPoints] = lines.flat();
  if (!start) return undefined;
  return { segments: lines.filter((line) => line.length > 0), start, end: laterPoints.at(-1) };
}
