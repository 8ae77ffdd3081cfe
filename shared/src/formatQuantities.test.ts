import { expect, it } from 'vitest';

import { formatDistance, formatDuration } from './formatQuantities';

it.each([
  [12.4, '12 m'],
  [318, '320 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [14_400, '14 km'],
])('formats a distance of %d m as "%s"', (distanceM, expected) => {
  expect(formatDistance(distanceM, 'en')).toBe(expected);
});

it.each([
  [5, '5 min'],
  [60, '1 h'],
  [90, '90 min'],
  [135, '2 h 15 min'],
])('formats a duration of %d min as "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});
