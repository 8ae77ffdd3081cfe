import { createReleaseConfig } from '@nearwell/app/config/releaseConfig';
import { describe, expect, it } from 'vitest';

import { VALID_ENVIRONMENT } from './support';

const [FIRST_PIN, SECOND_PIN] = VALID_ENVIRONMENT.API_KEY_PINS!.split(',') as [string, string];
const CRITICAL_ALERTS_ENTITLEMENT = 'com.apple.developer.usernotifications.critical-alerts';

function createConfig(overrides: Record<string, string> = {}) {
  return createReleaseConfig({ ...VALID_ENVIRONMENT, ...overrides });
}

describe('an invalid release configuration', () => {
  it('names every missing variable in one error', () => {
    expect(() => createReleaseConfig({})).toThrow(
      [
        '- API_URL is missing',
        '- API_KEY_PINS is missing',
        '- GOOGLE_MAPS_IOS_API_KEY is missing',
        '- GOOGLE_MAPS_ANDROID_API_KEY is missing',
      ].join('\n'),
    );
  });

  it.each([
    ['a blank iOS Maps key', 'GOOGLE_MAPS_IOS_API_KEY', ' ', 'is missing'],
    ['an empty Android Maps key', 'GOOGLE_MAPS_ANDROID_API_KEY', '', 'is missing'],
    ['an http URL', 'API_URL', 'http://api.nearwell.example', 'must be an https URL'],
    ['a URL without a scheme', 'API_URL', 'api.nearwell.example', 'must be an https URL'],
    ['an IP address', 'API_URL', 'https://192.0.2.10', 'must be an https URL with a domain name'],
    ['one pin', 'API_KEY_PINS', FIRST_PIN, 'must have at least 2 distinct pins'],
    ['a repeated pin', 'API_KEY_PINS', `${FIRST_PIN}, ${FIRST_PIN}`, 'must have at least 2'],
    ['a hexadecimal pin', 'API_KEY_PINS', `${FIRST_PIN},${'ab'.repeat(32)}`, 'must be base64'],
    ['an app id with a hyphen', 'APP_ID', 'com.near-well.app', 'must be a reverse domain name'],
    ['a build number of 0', 'BUILD_NUMBER', '0', 'must be a positive integer'],
    ['an unknown flag value', 'IOS_CRITICAL_ALERTS', 'pending', 'must be true or false'],
  ])('rejects %s', (_description, variable, value, expectedProblem) => {
    expect(() => createConfig({ [variable]: value })).toThrow(`${variable} ${expectedProblem}`);
  });

  it('is rejected under NODE_ENV=development too', () => {
    expect(() => createReleaseConfig({ NODE_ENV: 'development' })).toThrow('API_URL is missing');
  });
});

describe('a valid release configuration', () => {
  it('embeds the API URL and its pins', () => {
    expect(createConfig().extra).toMatchObject({
      apiUrl: 'https://api.nearwell.example',
      apiKeyPins: [FIRST_PIN, SECOND_PIN],
    });
  });

  it('uses APP_ID on both platforms', () => {
    expect(createConfig({ APP_ID: 'org.example.care' })).toMatchObject({
      ios: { bundleIdentifier: 'org.example.care' },
      android: { package: 'org.example.care' },
    });
  });

  it('uses BUILD_NUMBER on both platforms', () => {
    expect(createConfig({ BUILD_NUMBER: '42' })).toMatchObject({
      ios: { buildNumber: '42' },
      android: { versionCode: 42 },
    });
  });

  it('enables critical alerts when IOS_CRITICAL_ALERTS is true', () => {
    expect(createConfig({ IOS_CRITICAL_ALERTS: 'true' })).toMatchObject({
      ios: { entitlements: { [CRITICAL_ALERTS_ENTITLEMENT]: true } },
      extra: { hasCriticalAlertsEntitlement: true },
    });
  });
});
