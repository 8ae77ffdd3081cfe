import { formatDistance } from './formatQuantities';
import type { Locale } from './locale';
import type { CompassDirection, PositionDescription } from './schemas/position';

interface PositionPhrases {
  inZone: (zoneName: string) => string;
  nearZone: (zoneName: string) => string;
  outsideZone: (distance: string, direction: string, zoneName: string) => string;
  approximateDistance: (distance: string) => string;
  moving: string;
  still: string;
  unknownMovement: string;
  directions: Record<CompassDirection, string>;
}

const PHRASES: Record<Locale, PositionPhrases> = {
  en: {
    inZone: (zoneName) => `at ${zoneName}`,
    nearZone: (zoneName) => `near ${zoneName}`,
    outsideZone: (distance, direction, zoneName) => `${distance} ${direction} of ${zoneName}`,
    approximateDistance: (distance) => `about ${distance}`,
    moving: 'on the move',
    still: 'staying in one place',
    unknownMovement: 'at the point on the map',
    directions: {
      north: 'north',
      north_east: 'north-east',
      east: 'east',
      south_east: 'south-east',
      south: 'south',
      south_west: 'south-west',
      west: 'west',
      north_west: 'north-west',
    },
  },
  es: {
    inZone: (zoneName) => `en ${zoneName}`,
    nearZone: (zoneName) => `cerca de ${zoneName}`,
    outsideZone: (distance, direction, zoneName) => `a ${distance} al ${direction} de ${zoneName}`,
    approximateDistance: (distance) => `aprox. ${distance}`,
    moving: 'en movimiento',
    still: 'en un mismo lugar',
    unknownMovement: 'en el punto del mapa',
    directions: {
      north: 'norte',
      north_east: 'noreste',
      east: 'este',
      south_east: 'sureste',
      south: 'sur',
      south_west: 'suroeste',
      west: 'oeste',
      north_west: 'noroeste',
    },
  },
};

/**
 * Returns a phrase that completes "<wearer> is …", such as "at Home". The app and the push texts
 * both use it, so that they always agree. Pass it to `capitalizeFirstLetter` to use it alone.
 */
export function formatPosition(description: PositionDescription, locale: Locale): string {
  const phrases = PHRASES[locale];
  switch (description.kind) {
    case 'in_zone':
      return phrases.inZone(description.zoneName);
    case 'near_zone':
      return phrases.nearZone(description.zoneName);
    case 'outside_zone': {
      const distance = description.isApproximate
        ? phrases.approximateDistance(formatDistance(roundCoarsely(description.distanceM), locale))
        : formatDistance(description.distanceM, locale);
      const direction = phrases.directions[description.direction];
      return phrases.outsideZone(distance, direction, description.zoneName);
    }
    case 'no_zone':
      if (description.moving === null) return phrases.unknownMovement;
      return description.moving ? phrases.moving : phrases.still;
  }
}

function roundCoarsely(distanceM: number): number {
  const stepM = distanceM < 1000 ? 100 : 1000;
  return Math.round(distanceM / stepM) * stepM;
}
