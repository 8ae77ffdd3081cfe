/** SQLSTATE classes 08 (connection) and 53 (resources), ended sessions, and socket error codes. */
const UNAVAILABLE_CODE_PATTERN =
  /^(08...|25P03|53...|55000|57P0.|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** pg reports these conditions with a message and no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    UNAVAILABLE_CODE_PATTERN.test(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message) ||
    // Drizzle wraps the driver's error.
    isDatabaseUnavailable(error.cause)
  );
}
