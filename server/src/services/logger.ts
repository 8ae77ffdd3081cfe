import { pino, stdTimeFunctions } from 'pino';
import type { DestinationStream, Logger } from 'pino';

const REDACTED = '[redacted]';

const SENSITIVE_FIELDS = ['token', 'code', 'password', 'email', 'phone', 'lat', 'lng'];

/** Libraries quote their input in error messages, so free text is searched for these. */
const SENSITIVE_TEXT_PATTERNS = {
  drizzleParameters: /(?<=\nparams: ).*/gs,
  quotedPostgresValue: /(?<=(?:: |value |^)").*(?=")/gs,
  emailOrUrlCredentials: /[^\s<>]+@[^\s<>]+/g,
  token: /(?=[\w-]*[A-Z\d])[\w-]{32,}/g,
  coordinate: /(?<![\d.])\d+\.\d+(?!\.?\d)/g,
  phoneOrCode: /\d(?: ?\d){6,}/g,
};

/** Returns a JSON logger that omits secrets and personal data. It writes to stdout by default. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      redact: { paths: SENSITIVE_FIELDS, censor: REDACTED },
      serializers: { err: serializeError, reason: redactText, msg: redactText },
    },
    destination,
  );
}

/** Copies known fields only. Others, such as pg's `detail` and Drizzle's `params`, hold row data. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: redactText(error) };
  return {
    type: error.constructor.name,
    message: redactText(error.message),
    code: 'code' in error ? String(error.code) : undefined,
    // The stack begins with a copy of the message.
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +)at .*/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

function redactText(text: unknown): string {
  return Object.values(SENSITIVE_TEXT_PATTERNS).reduce(
    (redactedText, pattern) => redactedText.replace(pattern, REDACTED),
    String(text),
  );
}
