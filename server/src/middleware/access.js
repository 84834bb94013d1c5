import { createCommonError } from '../errors.js';
import { findSession } from '../modules/identity/sessions/tokens.js';
import { createValidators } from './validation.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns the middleware that starts every route: its access check, then request validation. */
export function createGuards(context) {
  const userLimit = {
    name: 'user',
    points: context.config.userRequestsPerMinute,
    durationSeconds: 60,
  };

  async function authenticate(request, _response, next) {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const session = token && (await findSession(context, token));
    if (!session) throw createCommonError('unauthenticated');

    request.user = session.user;
    request.sessionId = session.id;
    await context.rateLimiter.consumePoint(userLimit, session.user.id);
    next();
  }

  const validators = createValidators(context.config);
  return {
    allowAnyone: validators,
    requireUser: [authenticate, ...validators],
    requireOperator: [authenticate, checkOperatorRole, ...validators],
  };
}

function checkOperatorRole(request, _response, next) {
  if (request.user.role !== 'operator') throw createCommonError('operator_required');
  next();
}
