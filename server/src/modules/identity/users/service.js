import { createConcurrencyLimiter } from '../../../concurrencyLimiter.js';
import { withTransaction } from '../../../db/transaction.js';
import { createBalances } from '../../core/ledger/balances.js';
import { createUserError } from './errors.js';
import { generateHandle, generateWalletId, normalizeEmail, parseHandle } from './identifiers.js';
import {
  insertUser,
  lockUsers,
  selectOpenUserByEmail,
  selectUsers,
  updatePreferences,
  updateRole,
} from './repository.js';
import { formatUser } from './responses.js';

export {
  selectNamedUsers as listNamedUsers,
  liftFreeze,
  selectOpenUserByEmail as findOpenUserByEmail,
  selectUser as findUser,
  selectUserByIdentifier as findUserByIdentifier,
  updateClosedAt as closeUser,
  updateEmail as setEmail,
  updateFrozenState as setFrozenState,
  updateKycState as setKycState,
  updateLegalName as setLegalName,
  updatePasswordHash as setPasswordHash,
  updatePaymentReviewEnd as setPaymentReviewEnd,
} from './repository.js';

// A transaction that waits for a row lock occupies a connection, so further ones wait without one.
const TRANSACTIONS_PER_USER = 3;
const runLimited = createConcurrencyLimiter(TRANSACTIONS_PER_USER);

/** Creates a customer with empty balances. Returns undefined if the normalised `email` is in use. */
export async function createUser(context, { email, passwordHash, language = 'en' }) {
  // The loop repeats only when a random identifier collides or a concurrent sign-up wins.
  while (!(await selectOpenUserByEmail(context, email))) {
    const identifiers = { handle: generateHandle(email), walletId: generateWalletId() };
    const user = await insertUser(context, { email, passwordHash, language, ...identifiers });
    if (user) {
      await createBalances(context, user.id);
      return user;
    }
  }
}

/** Returns a Map from ID to user. `userIds` can contain null. */
export async function loadUsersById(context, userIds) {
  const users = await selectUsers(context, userIds);
  return new Map(users.map((user) => [user.id, user]));
}

/** Calls `action(transaction, user)` in a transaction that holds the row lock of `userId`. */
export function withUserLock(context, userId, action) {
  return withUserLocks(context, [userId], (transaction, [user]) => action(transaction, user));
}

/**
 * Calls `action(transaction, users)` in a transaction that holds the row locks of `userIds`. `users`
 * has the order of `userIds`, with undefined for an ID that is absent or unknown.
 */
export function withUserLocks(context, userIds, action) {
  const normalizedIds = userIds.map((userId) => userId?.toLowerCase());
  // Slots are taken in ID order, as row locks are, so that two callers cannot deadlock.
  const sortedIds = [...new Set(normalizedIds.filter(Boolean))].sort();

  return withUserSlots(sortedIds, () =>
    withTransaction(context, async (transaction) => {
      const users = await lockUsers(transaction, sortedIds);
      const findLockedUser = (userId) => users.find(({ id }) => id === userId);
      return action(transaction, normalizedIds.map(findLockedUser));
    }),
  );
}

function withUserSlots([userId, ...otherUserIds], action) {
  return userId ? runLimited(userId, () => withUserSlots(otherUserIds, action)) : action();
}

export async function updateProfile(context, { userId, changes }) {
  const handle = changes.handle && parseHandle(changes.handle);
  try {
    return formatUser(await updatePreferences(context, { ...changes, userId, handle }));
  } catch (error) {
    throw error.constraint === 'users_handle_unique' ? createUserError('handle_taken') : error;
  }
}

/** Returns the open account with the typed `email`, for a command. */
export async function getOpenUser(context, email) {
  const user = await selectOpenUserByEmail(context, normalizeEmail(email));
  if (!user) throw new Error(`No open account has the email address ${email}`);
  return user;
}

export async function grantOperatorRole(context, email) {
  const { id: userId } = await getOpenUser(context, email);
  return updateRole(context, { userId, role: 'operator' });
}

export async function revokeOperatorRole(context, email) {
  const { id: userId, role } = await getOpenUser(context, email);
  if (role !== 'operator') throw new Error(`${email} is not an operator`);
  return updateRole(context, { userId, role: 'customer' });
}
