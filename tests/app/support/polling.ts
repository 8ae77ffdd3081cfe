import { act, waitFor } from '@testing-library/react-native';

import { network } from './network';

// Only intervals are faked, and they keep running in real time, so HTTP and rendering are unaffected.
beforeEach(() => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'Date',
      'hrtime',
      'performance',
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setTimeout',
      'clearTimeout',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  });
});

afterAll(() => jest.useRealTimers());

/** Fires the polls that are due within `durationMs`. Returns the paths that they requested. */
export async function advancePolls(durationMs: number) {
  await waitFor(() => expect(network.pendingCount).toBe(0));
  network.requests = [];
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await waitFor(() => expect(network.pendingCount).toBe(0));
  return network.requests.map(({ path }) => path);
}
