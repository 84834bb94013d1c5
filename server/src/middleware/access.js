import { once } from 'node:events';
import { createConcurrencyLimiter } from '../concurrencyLimiter.js';
import { createCommonError } from '../errors.js';
import { getSession } from '../modules/identity/sessions/tokens.js';
import { createValidators } from './validation.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;
// Well below the pool's size, so that one user's requests cannot take every connection.
const CONCURRENT_REQUESTS_PER_USER = 4;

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
    await context.rateLimiter.consumePoint(userLimit, session.user.id);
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
    requireOperator: [authenticate, checkOperatorRole, limitConcurrency, ...validators],
  };
}

function checkOperatorRole(request, _response, next) {
  if (request.user.role !== 'operator') throw createCommonError('operator_required');
  next();
}
