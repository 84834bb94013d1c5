import { once } from 'node:events';
import { addHours } from 'date-fns/addHours';
import { createConcurrencyLimiter } from '../concurrencyLimiter.js';
import { createCommonError } from '../errors.js';
import { getSession } from '../modules/identity/sessions/tokens.js';
import { isExpired } from '../utils/dates.js';
import { createValidators } from './validation.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;
// Well below the pool's size, so that one user's requests cannot take every connection.
const CONCURRENT_REQUESTS_PER_USER = 4;
const CONSOLE_ACCESS_HOURS = 12;

/** Returns the middleware that starts every route: its access check, then request validation. */
export function createGuards(context) {
  const userLimit = {
    name: 'user',
    points: context.config.userRequestsPerMinute,
    durationSeconds: 60,
    isPerProcess: true,
  };
  const runLimited = createConcurrencyLimiter(CONCURRENT_REQUESTS_PER_USER);

  async function authenticate(request, _response, next) {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (!token) throw createCommonError('unauthenticated');
    const session = await runLimited(token, () => getSession(context, token));

    request.user = session.user;
    request.sessionId = session.id;
    request.secondFactorVerifiedAt = session.secondFactorVerifiedAt;
    await context.rateLimiter.consumePoint(userLimit, session.user.id);
    next();
  }

  function checkConsoleAccess({ user, secondFactorVerifiedAt }, _response, next) {
    if (user.role !== 'operator') throw createCommonError('operator_required');
    if (user.isFrozen) throw createCommonError('operator_frozen');
    if (isConsoleLocked(context, secondFactorVerifiedAt)) throw createCommonError('console_locked');
    next();
  }

  function limitConcurrency(request, response, next) {
    return runLimited(request.user.id, async () => {
      // The client may have disconnected while it waited.
      if (response.closed) return;
      next();
      await once(response, 'close');
    });
  }

  const validators = createValidators(context.config);
  return {
    allowAnyone: validators,
    requireUser: [authenticate, limitConcurrency, ...validators],
    requireOperator: [authenticate, checkConsoleAccess, limitConcurrency, ...validators],
  };
}

function isConsoleLocked({ config, clock }, verifiedAt) {
  if (!config.isStaffSecondFactorRequired) return false;
  return !verifiedAt || isExpired(addHours(verifiedAt, CONSOLE_ACCESS_HOURS), clock.now());
}
