import { createRateLimiter } from './rateLimiter.js';

/** Creates the first argument of every service, repository and job function. */
export function createContext({ pool, clock, gateways, config, logger }) {
  const rateLimiter = createRateLimiter({ pool, config });
  return { db: pool, pool, clock, gateways, config, logger, rateLimiter };
}
