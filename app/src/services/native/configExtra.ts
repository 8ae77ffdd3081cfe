import Constants from 'expo-constants';

import type { BaseExtra, ReleaseExtra } from '../../../config/extra';

/** Returns the values that every build embeds. */
export function getBaseExtra(): BaseExtra {
  return Constants.expoConfig?.extra as BaseExtra;
}

/** Returns the values that app.config.ts validated and embedded. */
export function getReleaseExtra(): ReleaseExtra {
  return Constants.expoConfig?.extra as ReleaseExtra;
}
