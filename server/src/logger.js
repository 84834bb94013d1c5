import pino from 'pino';

/** Creates the JSON logger. `destination` is a writable stream, by default standard output. */
export function createLogger({ level, destination }) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/**
 * Keeps only the properties of `error` that hold no user data. Database and HTTP errors carry row
 * values, request bodies and credentials in others.
 */
export function serializeError(error) {
  const { name, code, message, stack, cause } = error;
  return { name, code, message, stack, cause: cause ? serializeError(cause) : undefined };
}
