import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createCommonError } from './errors.js';
import { hashText } from './utils/hashing.js';

/**
 * Creates counters that all API instances share. A `limit` is `{ name, points, durationSeconds }`:
 * each `key` may be consumed `points` times in `durationSeconds`.
 */
export function createRateLimiter({ pool, config }) {
  const limitersByName = new Map();

  function getLimiter({ name, points, durationSeconds }) {
    if (!limitersByName.has(name)) {
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points,
        duration: durationSeconds,
      });
      limitersByName.set(name, limiter);
    }
    return limitersByName.get(name);
  }

  return {
    /** Counts one attempt for `key`, and throws `rate_limited` once `limit` is exceeded. */
    async consumePoint(limit, key) {
      if (!config.isRateLimitEnabled) return;
      try {
        await getLimiter(limit).consume(hashText(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw createCommonError('rate_limited', { retryAfterSeconds });
      }
    },

    async resetPoints(limit, key) {
      await getLimiter(limit).delete(hashText(key));
    },
  };
}
