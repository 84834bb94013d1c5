import { createCommonError } from '../../../errors.js';
import { cancelKey, findStoredResult, runOncePerKey } from '../../core/idempotency/service.js';
import { assertCanMoveMoney } from '../users/guards.js';
import { withUserLock, withUserLocks } from '../users/service.js';

/**
 * Calls `action(transaction, user)` in one transaction that locks the user, replays the result of a
 * repeated key and refuses an account that may not move money. Routes and jobs both call it.
 *
 * @param {object} attempt
 * @param {string} attempt.userId
 * @param {string} [attempt.key] The idempotency key. A job omits it if its own row makes it run once.
 * @param {string} [attempt.counterpartyId] Another user whose balance the action changes.
 * @param {boolean} [attempt.isFrozenAllowed] See `assertCanMoveMoney`.
 * @param {boolean} [attempt.isKycRequired] See `assertCanMoveMoney`.
 * @param {boolean} [attempt.isCustomerOnly] See `assertCanMoveMoney`.
 */
export function runMoneyAction(context, attempt, action) {
  const { userId, counterpartyId } = attempt;

  return withUserLocks(context, [userId, counterpartyId], (transaction, [user]) =>
    runOncePerKey(transaction, attempt, () => {
      assertCanMoveMoney(user, attempt);
      return action(transaction, user);
    }),
  );
}

// Both functions take the user's lock, so they wait for the outcome of an action in progress.

export async function getMoneyActionResult(context, { userId, key }) {
  const result = await withUserLock(context, userId, (transaction) =>
    findStoredResult(transaction, { userId, key }),
  );
  if (!result) throw createCommonError('not_found');
  return result;
}

/** Returns the result of the action if it has committed, or undefined once it no longer can. */
export function cancelMoneyAction(context, { userId, key }) {
  return withUserLock(context, userId, (transaction) => cancelKey(transaction, { userId, key }));
}
