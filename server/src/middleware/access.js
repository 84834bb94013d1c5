import { createCommonError } from '../errors.js';
import { findSession } from '../modules/identity/auth/sessions.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns the middleware for each value of a route's `access`. */
export function createAccessGuards(context) {
  const userLimit = {
    name: 'user',
    points: context.config.userRequestsPerMinute,
    durationSeconds: 60,
  };

  async function requireUser(request, _response, next) {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const session = token && (await findSession(context, token));
    if (!session) throw createCommonError('unauthenticated');

    request.user = session.user;
    request.sessionId = session.id;
    await context.rateLimiter.consumePoint(userLimit, session.user.id);
    next();
  }

  return { public: [], user: [requireUser], operator: [requireUser, requireOperator] };
}

function requireOperator(request, _response, next) {
  if (request.user.role !== 'operator') throw createCommonError('operator_required');
  next();
}
