import { UnavailableError } from '../errors.js';

export const MAXIMUM_POOL_WAITING_COUNT = 500;

/** Refuses a request before it costs anything if the process is overloaded or its clock is wrong. */
export function createAvailabilityCheck({ pool, clock }) {
  return (request, _response, next) => {
    // A supervisor restarts a process that fails its liveness probe, which would not help.
    if (request.path === '/health') return next();

    if (pool.waitingCount >= MAXIMUM_POOL_WAITING_COUNT) {
      throw new UnavailableError(`${pool.waitingCount} callers are waiting for a connection`);
    }
    // The production clock throws while it is wrong.
    clock.now();
    next();
  };
}
