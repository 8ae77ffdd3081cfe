import type { z } from 'zod';

import {
  apnsVariablesSchema,
  coreVariablesSchema,
  fcmVariablesSchema,
  tlsVariablesSchema,
} from './variableSchemas';
import type { ServerConfig } from '../context';
import type { ApnsConfig } from '../services/apnsSender';
import type { FcmConfig } from '../services/fcmSender';

type Environment = Record<string, string | undefined>;

export interface ProductionConfig {
  server: ServerConfig;
  logLevel: string;
  smtp: { smtpUrl: string; from: string };
  apns?: ApnsConfig;
  fcm?: FcmConfig;
}

export class ConfigError extends Error {}

/** Reads the files that `environment` names. Throws one ConfigError that lists every problem. */
export function parseConfig(environment: Environment): ProductionConfig {
  // An env file or a container template sets an unused variable to the empty string.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const problems = findCombinationProblems(variables);

  function parseGroup<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> | undefined {
    const { data, error } = schema.safeParse(variables, {
      error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
    });
    for (const issue of error?.issues ?? []) {
      problems.push(`${issue.path.join(': ')} ${issue.message}`);
    }
    return data;
  }

  const core = parseGroup(coreVariablesSchema);
  const tls = isAnySet(tlsVariablesSchema, variables) ? parseGroup(tlsVariablesSchema) : undefined;
  const apns = isAnySet(apnsVariablesSchema, variables)
    ? parseGroup(apnsVariablesSchema)
    : undefined;
  const fcm = isAnySet(fcmVariablesSchema, variables) ? parseGroup(fcmVariablesSchema) : undefined;
  if (!core || problems.length > 0) {
    throw new ConfigError(['Invalid environment variables:', ...problems].join('\n  '));
  }

  return {
    server: {
      databaseUrl: core.DATABASE_URL,
      host: core.HOST,
      port: core.PORT,
      gatewayToken: core.GATEWAY_TOKEN,
      metricsToken: core.METRICS_TOKEN,
      tls: tls && { cert: tls.TLS_CERT_FILE, key: tls.TLS_KEY_FILE },
      trustedProxyCount: core.TLS_PROXY_COUNT ?? 0,
    },
    logLevel: core.LOG_LEVEL,
    smtp: { smtpUrl: core.SMTP_URL, from: core.MAIL_FROM },
    apns: apns && {
      url: apns.APNS_URL,
      key: apns.APNS_KEY_FILE,
      keyId: apns.APNS_KEY_ID,
      teamId: apns.APNS_TEAM_ID,
      bundleId: apns.APNS_BUNDLE_ID,
    },
    fcm: fcm && { url: fcm.FCM_URL, serviceAccount: fcm.FCM_SERVICE_ACCOUNT_FILE },
  };
}

/** Setting one variable of an optional group makes the others required. */
function isAnySet(groupSchema: z.ZodObject, variables: Environment): boolean {
  return Object.keys(groupSchema.shape).some((name) => name in variables);
}

function findCombinationProblems(variables: Environment): string[] {
  const problems: string[] = [];
  if (!isAnySet(tlsVariablesSchema, variables) && !variables.TLS_PROXY_COUNT) {
    problems.push(
      'TLS_CERT_FILE and TLS_KEY_FILE must be set, or TLS_PROXY_COUNT if a proxy terminates TLS',
    );
  }
  if (variables.METRICS_TOKEN && variables.METRICS_TOKEN === variables.GATEWAY_TOKEN) {
    problems.push('METRICS_TOKEN must differ from GATEWAY_TOKEN');
  }
  return problems;
}
