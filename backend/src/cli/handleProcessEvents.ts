import { once, withTimeout } from 'es-toolkit';
import type { RunningServer } from '../startServer.ts';

/** The time after SHUTDOWN_TIMEOUT_S in which the workers and pools must close. */
const FORCED_EXIT_DELAY_MS = 5000;

async function stopAndExit({ stop, dependencies }: RunningServer): Promise<void> {
  const { config, logger } = dependencies;
  logger.info('Server stopping');
  try {
    await withTimeout(stop, config.shutdownTimeoutMs + FORCED_EXIT_DELAY_MS);
    process.exit(0);
  } catch (error) {
    logger.error('Graceful shutdown failed', { error });
    process.exit(1);
  }
}

/** Stops `server` on SIGINT or SIGTERM, and keeps it running after an unhandled rejection. */
export function handleProcessEvents(server: RunningServer): void {
  // A terminal and npm both forward the signal, so it can arrive twice.
  const handleSignal = once(() => void stopAndExit(server));
  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
  process.on('unhandledRejection', (error) => {
    server.dependencies.logger.error('Unhandled rejection', { error });
  });
}
