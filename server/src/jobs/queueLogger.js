import { Logger } from 'graphile-worker';

// graphile-worker reports every completed job at `info`, which would flood the log.
const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/** Adapts the pino `logger` to graphile-worker's logger interface. */
export function createQueueLogger(logger) {
  return new Logger(() => (level, message) => logger[LEVELS[level]](message));
}
