import type { Locale } from '@nearwell/shared';
import { rawTimeZones } from '@vvo/tzdb';
import { getName as getCountryName, registerLocale } from 'i18n-iso-countries';
import spanishCountryNames from 'i18n-iso-countries/langs/es.json';

import { formatTimeZoneName } from '../../localization/formatTimeZoneName';
import { normalizeForSearch } from '../../localization/normalizeForSearch';

// The time zone list has its own English names.
registerLocale(spanishCountryNames);

/** The part of a country in which all clocks show the same time. */
export interface TimeZoneOption {
  /** Equivalent IANA names, the preferred one first. */
  ianaNames: string[];
  title: string;
  cities: string[];
  searchText: string;
}

/** Returns the options that include `pinnedIanaNames`, in that order, then the rest by country. */
export function listTimeZoneOptions(pinnedIanaNames: string[], locale: Locale): TimeZoneOption[] {
  const options = rawTimeZones
    .map(({ name, group, countryCode, countryName, mainCities }) =>
      createOption(
        [name, ...group],
        getCountryName(countryCode, locale) ?? countryName,
        mainCities,
      ),
    )
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));
  const pinnedOptions = [...new Set(pinnedIanaNames)].map(
    (name) =>
      options.find(({ ianaNames }) => ianaNames.includes(name)) ??
      createOption([name], formatTimeZoneName(name), []),
  );
  return [...new Set([...pinnedOptions, ...options])];
}

export function searchTimeZoneOptions(options: TimeZoneOption[], query: string): TimeZoneOption[] {
  const words = normalizeForSearch(query).split(' ');
  return options.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

function createOption(ianaNames: string[], title: string, cities: string[]): TimeZoneOption {
  const searchTerms = [title, ...cities, ...ianaNames.map(formatTimeZoneName)];
  return { ianaNames, title, cities, searchText: normalizeForSearch(searchTerms.join(' ')) };
}
