/** SQLSTATE: a connection exception, a server that stops or starts, and too many connections. */
const SQL_STATE_PATTERN = /^(08[0-9]{3}|57P0[1-3]|53300)$/;

const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** `pg` gives these errors no code. */
const DRIVER_MESSAGES = new Set([
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'timeout exceeded when trying to connect',
]);

/** Returns true if `error` or one of its causes says that PostgreSQL could not be reached. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '' } = error as NodeJS.ErrnoException;
  return (
    SQL_STATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODES.has(code) ||
    DRIVER_MESSAGES.has(error.message) ||
    isConnectionError(error.cause)
  );
}
