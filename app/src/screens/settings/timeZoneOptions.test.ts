import { deviceUpdateSchema } from '@nearwell/shared';
import { describe, expect, it } from 'vitest';

import { listTimeZoneOptions, searchTimeZoneOptions } from './timeZoneOptions';
import { findSupportedTimeZone } from '../../domain/timeZones';

function searchNames(query: string, locale: 'en' | 'es' = 'en') {
  return searchTimeZoneOptions(listTimeZoneOptions([], locale), query).map(({ ianaNames }) =>
    findSupportedTimeZone(ianaNames),
  );
}

describe('listTimeZoneOptions', () => {
  it('offers only time zones that the server accepts', () => {
    const rejectedNames = listTimeZoneOptions([], 'en')
      .flatMap((option) => option.ianaNames)
      .filter((timeZone) => !deviceUpdateSchema.safeParse({ timeZone }).success);

    expect(rejectedNames).toEqual([]);
  });

  it('starts with the pinned time zones', () => {
    const options = listTimeZoneOptions(['Europe/Madrid', 'Asia/Calcutta'], 'en');

    expect(options.slice(0, 3).map(({ title }) => title)).toEqual([
      'Spain',
      'India',
      'Afghanistan',
    ]);
  });

  it('lists a pinned time zone that belongs to no country once', () => {
    const options = listTimeZoneOptions(['UTC', 'UTC'], 'en');

    expect(options.slice(0, 2).map(({ title }) => title)).toEqual(['UTC', 'Afghanistan']);
  });
});

describe('searchTimeZoneOptions', () => {
  it('finds a city that does not name its time zone', () => {
    expect(searchNames(' zaragoza ')).toEqual(['Europe/Madrid']);
  });

  it('finds a country by its Spanish name, typed without accents', () => {
    expect(searchNames('espana', 'es')).toEqual(['Atlantic/Canary', 'Europe/Madrid']);
  });
});
