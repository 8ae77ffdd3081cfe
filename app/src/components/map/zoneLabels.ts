import { getBearingDeg, getDestination, getDistanceM, getZoneCenter } from '@nearwell/shared';
import type { Coordinates } from '@nearwell/shared';

import type { Viewport } from './viewport';
import type { MapZone } from '../../services/map';

/** Each label is a bitmap on the native map, and the number of zones has no limit. */
const MAX_ZONE_LABEL_COUNT = 20;

/** A label sits on the north edge of its zone, or on the south edge if that one is covered. */
const LABEL_BEARINGS_DEG = [0, 180];

/** Estimates in points, because a native marker cannot be measured before it is drawn. */
const labelSizes = { height: 26, characterWidth: 8, padding: 20, maxWidth: 160 } as const;
const pinSizes = { width: 58, heightAbove: 77, heightBelow: 9 } as const;

export interface PositionedZoneLabel {
  zoneId: string;
  text: string;
  position: Coordinates;
}

/** In points from the viewport's center. */
interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Returns labels for the zones nearest to the viewport's center, clear of `pin` and each other. */
export function selectZoneLabels(
  zones: readonly MapZone[],
  viewport: Viewport,
  pin?: Coordinates,
): PositionedZoneLabel[] {
  const nearestFirst = zones
    .map((zone) => ({ zone, distanceM: getDistanceM(viewport.center, getZoneCenter(zone)) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  const occupiedBoxes = pin ? [getPinBox(pin, viewport)] : [];
  const labels: PositionedZoneLabel[] = [];

  for (const { zone } of nearestFirst) {
    if (labels.length === MAX_ZONE_LABEL_COUNT) break;
    const label = listCandidates(zone).find((candidate) => {
      const box = getLabelBox(candidate, viewport);
      return !occupiedBoxes.some((occupiedBox) => areOverlapping(box, occupiedBox));
    });
    if (!label) continue;
    labels.push(label);
    occupiedBoxes.push(getLabelBox(label, viewport));
  }
  // A stable order keeps React from moving native markers when the viewport changes.
  return labels.sort((first, second) => (first.zoneId < second.zoneId ? -1 : 1));
}

function listCandidates({ id, name, ...circle }: MapZone): PositionedZoneLabel[] {
  if (!name) return [];
  return LABEL_BEARINGS_DEG.map((bearingDeg) => ({
    zoneId: id,
    text: name,
    position: getDestination(getZoneCenter(circle), circle.radiusM, bearingDeg),
  }));
}

function getLabelBox({ text, position }: PositionedZoneLabel, viewport: Viewport): Box {
  const { x, y } = getOffset(position, viewport);
  const { height, characterWidth, padding, maxWidth } = labelSizes;
  const width = Math.min(maxWidth, padding + characterWidth * text.length);
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

function getPinBox(pin: Coordinates, viewport: Viewport): Box {
  const { x, y } = getOffset(pin, viewport);
  const { width, heightAbove, heightBelow } = pinSizes;
  return {
    left: x - width / 2,
    right: x + width / 2,
    top: y - heightAbove,
    bottom: y + heightBelow,
  };
}

function getOffset(point: Coordinates, viewport: Viewport): { x: number; y: number } {
  const distance = getDistanceM(viewport.center, point) / viewport.metersPerPoint;
  const bearing = (getBearingDeg(viewport.center, point) * Math.PI) / 180;
  return { x: distance * Math.sin(bearing), y: -distance * Math.cos(bearing) };
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
