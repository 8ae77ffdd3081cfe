import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// axios looks for XMLHttpRequest when it is imported.
import './network';
import '../native/mapMocks';

// The first render of a test file loads the whole app.
configure({ asyncUtilTimeout: 20_000 });

timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  // The cache's throttled write cannot be cancelled, and would keep Jest's worker from exiting.
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB', regionCode: 'ES' }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => [{ timeZone: 'Europe/Madrid', uses24hourClock: true }],
  };
});

const IRRELEVANT_LOG_PATTERNS = [
  // Responses of the real server arrive outside act().
  /not wrapped in act|not configured to support act/,
  // The test renderer has no native views.
  /Couldn't find the scrollable node/,
];

for (const level of ['warn', 'error'] as const) {
  const writeLog = console[level].bind(console);
  console[level] = (...values: unknown[]) => {
    if (!IRRELEVANT_LOG_PATTERNS.some((pattern) => pattern.test(String(values[0]))))
      writeLog(...values);
  };
}
