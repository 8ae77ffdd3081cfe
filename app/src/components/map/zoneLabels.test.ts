import { getDestination } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { selectZoneLabels } from './zoneLabels';

const CENTER = { lat: 41.3874, lng: 2.1686 };
const VIEWPORT = { center: CENTER, metersPerPoint: 2 };

function buildZone(name: string, distanceEastM = 0) {
  const { lat, lng } = getDestination(CENTER, distanceEastM, 90);
  return { id: name, name, centerLat: lat, centerLng: lng, radiusM: 100 };
}

describe('selectZoneLabels', () => {
  it('puts a label on the north edge of its zone', () => {
    const [label] = selectZoneLabels([buildZone('Home')], VIEWPORT);

    expect(label?.position.lat).toBeCloseTo(getDestination(CENTER, 100, 0).lat, 7);
  });

  it('moves a label that the pin would cover to the south edge', () => {
    const [label] = selectZoneLabels([buildZone('Home')], VIEWPORT, CENTER);

    expect(label?.position.lat).toBeCloseTo(getDestination(CENTER, 100, 180).lat, 7);
  });

  it('omits a label when both edges are covered', () => {
    const zones = [buildZone('A'), buildZone('B', 5), buildZone('C', 10)];

    expect(selectZoneLabels(zones, VIEWPORT).map(({ text }) => text)).toEqual(['A', 'B']);
  });

  it('gives a zone without a name no label', () => {
    expect(selectZoneLabels([{ ...buildZone('Draft'), name: undefined }], VIEWPORT)).toEqual([]);
  });

  it('labels only the 20 nearest of 500 zones', () => {
    const zones = Array.from({ length: 500 }, (_, index) =>
      buildZone(`${index}`, 500 * (500 - index)),
    );

    const labelledIds = selectZoneLabels(zones, VIEWPORT).map(({ zoneId }) => zoneId);

    expect(labelledIds).toEqual(zones.slice(-20).map(({ id }) => id));
  });
});
