import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs `shutDown` once on SIGINT or SIGTERM, then exits. */
export function registerShutdown(logger: Logger, shutDown: () => Promise<void>): void {
  let isShuttingDown = false;

  function handleSignal(signal: NodeJS.Signals): void {
    if (isShuttingDown) {
      return;
    }
    isShuttingDown = true;
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    void shutDown().then(() => process.exit(0));
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
