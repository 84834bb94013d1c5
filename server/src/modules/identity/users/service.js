import { withTransaction } from '../../../db/transaction.js';
import { insertBalances } from '../../core/ledger/repository.js';
import { createUserError } from './errors.js';
import { generateHandle, generateWalletId, normalizeEmail, parseHandle } from './identifiers.js';
import {
  insertUser,
  lockUser,
  selectOpenUserByEmail,
  updatePreferences,
  updateRole,
} from './repository.js';
import { formatUser } from './responses.js';

/** Creates a customer with empty balances. Returns undefined if the normalised `email` is in use. */
export async function createUser(context, { email, passwordHash, language = 'en' }) {
  // The loop repeats only when a random identifier collides or a concurrent sign-up wins.
  while (!(await selectOpenUserByEmail(context, email))) {
    const identifiers = { handle: generateHandle(email), walletId: generateWalletId() };
    const user = await insertUser(context, { email, passwordHash, language, ...identifiers });
    if (user) {
      await insertBalances(context, user.id);
      return user;
    }
  }
}

/** Calls `action(transaction, user)` in a transaction that holds the row lock of `userId`. */
export function withUserLock(context, userId, action) {
  return withTransaction(context, action, {
    lockRows: (transaction) => lockUser(transaction, userId),
  });
}

export async function updateProfile(context, { userId, changes }) {
  const { language, isPushEnabled } = changes;
  const handle = changes.handle && parseHandle(changes.handle);
  try {
    return formatUser(
      await updatePreferences(context, { userId, handle, language, isPushEnabled }),
    );
  } catch (error) {
    throw error.constraint === 'users_handle_unique' ? createUserError('handle_taken') : error;
  }
}

export async function grantOperatorRole(context, email) {
  const user = await updateRole(context, { email: normalizeEmail(email), role: 'operator' });
  if (!user) throw new Error(`No open account has the email address ${email}`);
  return user;
}
