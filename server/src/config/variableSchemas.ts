// No message here quotes a value, because a misplaced secret would end up in the log.

import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

const SECRET_MIN_LENGTH = 32;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug'] as const;

const secretSchema = z
  .string()
  .regex(
    new RegExp(`^[!-~]{${SECRET_MIN_LENGTH},}$`),
    `must have at least ${SECRET_MIN_LENGTH} visible ASCII characters`,
  );

const httpsUrlSchema = createUrlSchema('https');
const appleIdSchema = z.string().regex(/^[A-Z\d]{10}$/, 'must have 10 capital letters or digits');

/** Parses a path to the content of its file. */
const fileSchema = z
  .string()
  .transform((path) => getResultOrUndefined((): Buffer => readFileSync(path)))
  .pipe(
    z.custom<Buffer>((content) => content !== undefined, 'must be the path of a readable file'),
  );

const serviceAccountFileSchema = fileSchema
  .transform((content) => getResultOrUndefined((): unknown => JSON.parse(content.toString())))
  .pipe(
    z.object(
      {
        project_id: z.string(),
        client_email: z.string(),
        private_key: z
          .string()
          .refine((key) => getKeyType(key) === 'rsa', 'must be an RSA private key in PEM format'),
        token_uri: httpsUrlSchema,
      },
      'must hold a service account key in JSON format',
    ),
  );

export const coreVariablesSchema = z.object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql'),
  HOST: z.string(),
  PORT: createIntegerSchema(1, 65_535),
  GATEWAY_TOKEN: secretSchema,
  METRICS_TOKEN: secretSchema,
  SMTP_URL: createUrlSchema('smtp', 'smtps'),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an email address'),
  TLS_PROXY_COUNT: createIntegerSchema(1, 10).optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

export const tlsVariablesSchema = z
  .object({ TLS_CERT_FILE: fileSchema, TLS_KEY_FILE: fileSchema })
  .refine(
    ({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key }) =>
      getResultOrUndefined(() => new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))),
    {
      path: ['TLS_KEY_FILE'],
      error: 'must hold the private key of the certificate in TLS_CERT_FILE, both in PEM format',
    },
  );

export const apnsVariablesSchema = z.object({
  APNS_URL: httpsUrlSchema,
  APNS_KEY_FILE: fileSchema.refine(
    (key) => getKeyType(key) === 'ec',
    'must hold a .p8 signing key',
  ),
  APNS_KEY_ID: appleIdSchema,
  APNS_TEAM_ID: appleIdSchema,
  APNS_BUNDLE_ID: z.string().regex(/^[A-Za-z\d.-]+$/, 'must be a bundle id'),
});

export const fcmVariablesSchema = z.object({
  FCM_URL: httpsUrlSchema,
  FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
});

function createUrlSchema(...schemes: string[]): z.ZodString {
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  return z
    .string()
    .refine(
      (url) => URL.canParse(url) && prefixes.some((prefix) => url.startsWith(prefix)),
      `must be a URL that starts with ${prefixes.join(' or ')}`,
    );
}

function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .transform(Number)
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `must be an integer from ${min} to ${max}`,
    );
}

function getKeyType(privateKey: string | Buffer): string | undefined {
  return getResultOrUndefined(() => createPrivateKey(privateKey).asymmetricKeyType);
}

/** Returns undefined when `operation` throws. */
function getResultOrUndefined<Result>(operation: () => Result): Result | undefined {
  try {
    return operation();
  } catch {
    return undefined;
  }
}
