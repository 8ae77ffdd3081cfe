import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { apnsKey, buildServiceAccount, certificate } from './credentials';

/** The address of every service that a test does not start. Tests never connect to it. */
const UNUSED_ADDRESS = '127.0.0.1:9';

/** Returns a complete production environment. Its files exist until the end of the test. */
export async function createEnvironment({
  databaseUrl = `postgres://${UNUSED_ADDRESS}/nearwell`,
  apnsUrl = `https://${UNUSED_ADDRESS}`,
  fcmUrl = `https://${UNUSED_ADDRESS}`,
  smtpUrl = `smtp://${UNUSED_ADDRESS}`,
  port = 8443,
} = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'nearwell-credentials-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  async function createFile(name: string, content: string) {
    await writeFile(join(directory, name), content);
    return join(directory, name);
  }

  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(port),
    GATEWAY_TOKEN: 'gateway-token-of-at-least-32-characters',
    METRICS_TOKEN: 'metrics-token-of-at-least-32-characters',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Nearwell <no-reply@example.com>',
    TLS_CERT_FILE: await createFile('cert.pem', certificate.cert),
    TLS_KEY_FILE: await createFile('key.pem', certificate.key),
    APNS_URL: apnsUrl,
    APNS_KEY_FILE: await createFile('apns.p8', apnsKey),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_BUNDLE_ID: 'com.example.nearwell',
    FCM_URL: fcmUrl,
    FCM_SERVICE_ACCOUNT_FILE: await createFile(
      'fcm.json',
      JSON.stringify(buildServiceAccount(fcmUrl)),
    ),
  };
}
