import { afterEach, expect, it, vi } from 'vitest';

import { getRetryDelayMs } from './retryDelay';

afterEach(() => {
  vi.restoreAllMocks();
});

it.each([
  { isEmergency: true, failedAttemptCount: 0, expectedMs: 1000 },
  { isEmergency: true, failedAttemptCount: 2, expectedMs: 4000 },
  { isEmergency: true, failedAttemptCount: 5000, expectedMs: 5000 },
  { isEmergency: false, failedAttemptCount: 5000, expectedMs: 60_000 },
])(
  'waits at most $expectedMs ms after $failedAttemptCount failures (isEmergency: $isEmergency)',
  ({ expectedMs, ...delivery }) => {
    vi.spyOn(Math, 'random').mockReturnValue(1);

    expect(getRetryDelayMs(delivery)).toBe(expectedMs);
  },
);

it('shortens the delay by at most half with jitter', () => {
  vi.spyOn(Math, 'random').mockReturnValue(0);

  expect(getRetryDelayMs({ isEmergency: true, failedAttemptCount: 0 })).toBe(500);
});
