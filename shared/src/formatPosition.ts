import { formatDistance } from './formatQuantities';
import type { Locale } from './locale';
import type { CompassDirection, PositionDescription } from './schemas/position';

interface PositionPhrases {
  formatInZone: (zoneName: string) => string;
  formatNearZone: (zoneName: string) => string;
  formatOutsideZone: (distance: string, direction: string, zoneName: string) => string;
  formatApproximateDistance: (distance: string) => string;
  moving: string;
  still: string;
  unknownMovement: string;
  directions: Record<CompassDirection, string>;
}

const PHRASES: Record<Locale, PositionPhrases> = {
  en: {
    formatInZone: (zoneName) => `at ${zoneName}`,
    formatNearZone: (zoneName) => `near ${zoneName}`,
    formatOutsideZone: (distance, direction, zoneName) => `${distance} ${direction} of ${zoneName}`,
    formatApproximateDistance: (distance) => `about ${distance}`,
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
    formatInZone: (zoneName) => `en ${zoneName}`,
    formatNearZone: (zoneName) => `cerca de ${zoneName}`,
    formatOutsideZone: (distance, direction, zoneName) =>
      `a ${distance} al ${direction} de ${zoneName}`,
    formatApproximateDistance: (distance) => `aprox. ${distance}`,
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
      return phrases.formatInZone(description.zoneName);
    case 'near_zone':
      return phrases.formatNearZone(description.zoneName);
    case 'outside_zone': {
      const distance = description.isApproximate
        ? phrases.formatApproximateDistance(
            formatDistance(roundCoarsely(description.distanceM), locale),
          )
        : formatDistance(description.distanceM, locale);
      const direction = phrases.directions[description.direction];
      return phrases.formatOutsideZone(distance, direction, description.zoneName);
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
