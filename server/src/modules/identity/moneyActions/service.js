import { withTransaction } from '../../../db/transaction.js';
import { runOncePerKey } from '../../core/idempotency/service.js';
import { assertCanMoveMoney } from '../users/guards.js';
import { lockUser } from '../users/repository.js';
import { hashText } from '../../../utils/hashing.js';

/**
 * Wraps the route handler `handle` in one transaction that locks the user, replays a repeated
 * Idempotency-Key, and checks `assertCanMoveMoney` with `requirements`.
 *
 * An action that also changes another user's balance passes `lockParties(transaction, request)`,
 * which locks both and returns the signed-in user.
 */
export function asMoneyAction(handle, { lockParties = lockSignedInUser, ...requirements } = {}) {
  return (context, request, response) => {
    const { body, params, headers } = request;
    const attempt = {
      userId: request.user.id,
      key: headers['idempotency-key'],
      requestHash: hashRequest(request),
      statusCode: response.statusCode,
    };

    function runAction(transaction, user) {
      return runOncePerKey(transaction, attempt, () => {
        assertCanMoveMoney(user, requirements);
        return handle(transaction, { user, body, params });
      });
    }
    return withTransaction(context, runAction, {
      lockRows: (transaction) => lockParties(transaction, request),
    });
  };
}

function lockSignedInUser(transaction, request) {
  return lockUser(transaction, request.user.id);
}

function hashRequest({ path, body = {} }) {
  const sortedFields = Object.keys(body)
    .sort()
    .map((field) => [field, body[field]]);
  return hashText(JSON.stringify([path, sortedFields]));
}
