import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rethrowDatabaseError } from './db/outages.js';
import { createCommonError } from './errors.js';
import { hashText } from './utils/hashing.js';

/**
 * Creates the counters of rate limits. A `limit` is `{ name, points, durationSeconds }`: each `key`
 * may be consumed `points` times in `durationSeconds`. All API instances share a counter through
 * the database, unless its limit has `isPerProcess`.
 */
export function createRateLimiter({ pool, config }) {
  const limitersByName = new Map();

  function getLimiter(limit) {
    if (!limitersByName.has(limit.name)) limitersByName.set(limit.name, createLimiter(pool, limit));
    return limitersByName.get(limit.name);
  }

  return {
    /** Counts one attempt for `key`, and throws `rate_limited` once `limit` is exceeded. */
    async consumePoint(limit, key) {
      if (!config.isRateLimitEnabled) return;
      const limiter = getLimiter(limit);
      const keyHash = hashText(key);

      // Reading first keeps a refusal from writing to the database.
      const usage = await limiter.get(keyHash).catch(rethrowDatabaseError);
      if (usage?.remainingPoints === 0 && usage.msBeforeNext > 0) throwRateLimited(usage);

      await limiter.consume(keyHash).catch((rejection) => {
        if (rejection instanceof RateLimiterRes) throwRateLimited(rejection);
        rethrowDatabaseError(rejection);
      });
    },

    async resetPoints(limit, key) {
      await getLimiter(limit).delete(hashText(key)).catch(rethrowDatabaseError);
    },
  };
}

function createLimiter(pool, { name, points, durationSeconds, isPerProcess }) {
  const options = { keyPrefix: name, points, duration: durationSeconds };
  if (isPerProcess) return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
  });
}

function throwRateLimited({ msBeforeNext }) {
  throw createCommonError('rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
}
