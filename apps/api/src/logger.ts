import { DrizzleQueryError } from 'drizzle-orm';
import { Logger as WorkerLogger } from 'graphile-worker';
import { pino, type DestinationStream, type Logger } from 'pino';

type SerializedError = { type: string; message: string; stack?: string; cause?: SerializedError };

/** Omits query parameters and PostgreSQL's `detail`, which quote users' data. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: String(error) };
  }
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  if (error instanceof DrizzleQueryError) {
    return { type: 'DrizzleQueryError', message: error.query, cause };
  }
  return { type: error.constructor.name, message: error.message, stack: error.stack, cause };
}

/** Log an error as `{ error }` with a message: pino copies the text of an `err` into `msg`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger((scope) => (level, message) => {
    logger[level === 'warning' ? 'warn' : level](scope, message);
  });
}
