import { generateKeyPairSync } from 'node:crypto';
import tls from 'node:tls';

import { generate } from 'selfsigned';
import { vi } from 'vitest';

const PEM_FORMAT = { type: 'pkcs8', format: 'pem' } as const;

const generated = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

/** A self-signed certificate for 127.0.0.1. */
export const certificate = { cert: generated.cert, key: generated.private };

export const apnsKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export(PEM_FORMAT)
  .toString();

const serviceAccountKey = generateKeyPairSync('rsa', { modulusLength: 2048 })
  .privateKey.export(PEM_FORMAT)
  .toString();

export function buildServiceAccount(fcmUrl: string) {
  return {
    project_id: 'nearwell-test',
    client_email: 'push@nearwell-test.example.com',
    private_key: serviceAccountKey,
    token_uri: `${fcmUrl}/token`,
  };
}

/** Makes this process trust only `certificate`. Node 20 has no API that adds a CA after start-up. */
export function trustCertificate() {
  const { createSecureContext } = tls;
  vi.spyOn(tls, 'createSecureContext').mockImplementation((options) =>
    createSecureContext({ ...options, ca: certificate.cert }),
  );
}
