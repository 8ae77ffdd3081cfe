import type { Locale } from './locale';

/** Returns "12 m", "320 m", "1.2 km" or "14 km": the precision falls as `distanceM` grows. */
export function formatDistance(distanceM: number, locale: Locale): string {
  const roundedM = distanceM < 100 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;

  const distanceKm = roundedM / 1000;
  const maximumFractionDigits = distanceKm < 10 ? 1 : 0;
  return `${distanceKm.toLocaleString(locale, { maximumFractionDigits })} km`;
}

/** Returns "90 min", "3 h" or "2 h 15 min". The unit symbols are the same in every locale. */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours > 0 && minutes === 0) return `${hours} h`;
  if (hours < 2) return `${durationMin} min`;
  return `${hours} h ${minutes} min`;
}
