/** The `extra` field of every Expo config, which the app reads at run time. */
export interface BaseExtra {
  hasGoogleMapsKey: { ios: boolean; android: boolean };
}

/** What the release config adds to `extra`. */
export interface ReleaseExtra {
  appId: string;
  apiUrl: string;
  apiKeyPins: string[];
  hasCriticalAlertsEntitlement: boolean;
}
