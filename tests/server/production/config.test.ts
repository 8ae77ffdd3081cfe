import { readFile } from 'node:fs/promises';

import { parseConfig } from '@nearwell/server/config/parseConfig';
import * as variableSchemas from '@nearwell/server/config/variableSchemas';
import { describe, expect, it } from 'vitest';

import { createEnvironment } from './support/environment';

function omitVariables(environment: Record<string, string>, namePattern: RegExp) {
  return Object.fromEntries(
    Object.entries(environment).filter(([name]) => !namePattern.test(name)),
  );
}

function buildMessage(...problems: string[]) {
  return ['Invalid environment variables:', ...problems].join('\n  ');
}

describe('parseConfig', () => {
  it('has no default for any address or secret', () => {
    const names = [
      'DATABASE_URL',
      'HOST',
      'PORT',
      'GATEWAY_TOKEN',
      'METRICS_TOKEN',
      'SMTP_URL',
      'MAIL_FROM',
    ];

    expect(() => parseConfig({ TLS_PROXY_COUNT: '1' })).toThrow(
      buildMessage(...names.map((name) => `${name} must be set`)),
    );
  });

  it.each([
    [
      'DATABASE_URL',
      'mysql://user:secret@host',
      'must be a URL that starts with postgres:// or postgresql://',
    ],
    ['PORT', '70000', 'must be an integer from 1 to 65535'],
    ['GATEWAY_TOKEN', 'short', 'must have at least 32 visible ASCII characters'],
    ['TLS_PROXY_COUNT', '0', 'must be an integer from 1 to 10'],
    ['TLS_CERT_FILE', 'missing.pem', 'must be the path of a readable file'],
    ['TLS_KEY_FILE', '', 'must be set'],
    ['APNS_KEY_ID', '', 'must be set'],
    ['FCM_URL', 'http://127.0.0.1', 'must be a URL that starts with https://'],
  ])('reports only that %s="%s" %s', async (name, value, expectedProblem) => {
    const environment = { ...(await createEnvironment()), [name]: value };

    expect(() => parseConfig(environment)).toThrow(
      expect.objectContaining({ message: buildMessage(`${name} ${expectedProblem}`) }),
    );
  });

  it('names every file that has the wrong content', async () => {
    const environment = await createEnvironment();
    const swappedFiles = {
      TLS_KEY_FILE: environment.APNS_KEY_FILE,
      APNS_KEY_FILE: environment.TLS_CERT_FILE,
      FCM_SERVICE_ACCOUNT_FILE: environment.TLS_CERT_FILE,
    };

    expect(() => parseConfig({ ...environment, ...swappedFiles })).toThrow(
      /TLS_KEY_FILE must hold .*APNS_KEY_FILE must hold .*FCM_SERVICE_ACCOUNT_FILE must hold /s,
    );
  });

  it('refuses a metrics token that would also admit gateway messages', async () => {
    const environment = await createEnvironment();

    expect(() => parseConfig({ ...environment, METRICS_TOKEN: environment.GATEWAY_TOKEN })).toThrow(
      'METRICS_TOKEN must differ from GATEWAY_TOKEN',
    );
  });

  it('accepts a declared TLS proxy instead of a certificate', async () => {
    const environment = omitVariables(await createEnvironment(), /^TLS_/);

    const { server } = parseConfig({ ...environment, TLS_PROXY_COUNT: '2' });

    expect(server).toMatchObject({ tls: undefined, trustedProxyCount: 2 });
  });

  it('trusts no X-Forwarded-For header unless a proxy is declared', async () => {
    expect(parseConfig(await createEnvironment()).server.trustedProxyCount).toBe(0);
  });

  it('turns a push channel off when none of its variables is set', async () => {
    const config = parseConfig(omitVariables(await createEnvironment(), /^APNS_/));

    expect(config.apns).toBeUndefined();
    expect(config.fcm).toBeDefined();
  });
});

it('lists every variable in .env.example', async () => {
  const example = await readFile(new URL('../../../.env.example', import.meta.url), 'utf8');
  const expectedNames = Object.values(variableSchemas).flatMap(({ shape }) => Object.keys(shape));

  expect(example.match(/(?<=^# )[A-Z_]+(?==)/gm)?.sort()).toEqual(expectedNames.sort());
});
