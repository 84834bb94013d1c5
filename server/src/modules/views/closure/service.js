import { randomUUID } from 'node:crypto';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { recordActivities } from '../../core/activity/service.js';
import { deleteUserSessions } from '../../identity/auth/repository.js';
import { normalizeAccount } from '../../sending/recipients/accounts.js';
import { createRecipientError } from '../../sending/recipients/errors.js';
import { createClosingWithdrawal } from '../../sending/transfers/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { listBlockers } from './blockers.js';
import { createBlockedError, createClosureError } from './errors.js';
import { updateClosedAt } from './repository.js';
import { formatBlocker } from './responses.js';

/** The caller holds the lock of `user`. */
export async function getClosure(context, user) {
  const blockers = await listBlockers(context, user);
  return { canClose: blockers.length === 0, blockers: blockers.map(formatBlocker) };
}

/** A transfer to this user takes the same lock, so it either blocks the closure or is refused. */
export async function closeAccount(context, userId) {
  await withUserLock(context, userId, async (transaction, user) => {
    assertNoBlockers(await listBlockers(transaction, user));
    await updateClosedAt(transaction, userId);
    // A push token is deleted with its session.
    await deleteUserSessions(transaction, { userId });
  });
}

/** Sends the whole AUD balance to the user's bank account, once it is the only blocker. */
export async function withdrawClosingBalance(context, { user, bankAccount }) {
  const recipient = normalizeOwnBankAccount(bankAccount);
  const blockers = await listBlockers(context, user);
  const audBlocker = blockers.find(({ type }) => type === 'aud_balance');
  assertNoBlockers(blockers.filter((blocker) => blocker !== audBlocker));
  if (!audBlocker) throw createClosureError('no_aud_balance');

  return createClosingWithdrawal(context, { user, recipient, sendAud: audBlocker.amount });
}

/** Forfeits every holding that is worth under one cent at the latest price. */
export async function forfeitHoldings(context, user) {
  const holdings = (await listBlockers(context, user)).filter(({ action }) => action === 'forfeit');
  if (holdings.length === 0) throw createClosureError('nothing_to_forfeit');

  for (const holding of holdings) await forfeitHolding(context, user.id, holding);
}

async function forfeitHolding(context, userId, { currency, amount, valueAud }) {
  const id = randomUUID();
  const accounts = { from: getAvailableAccount(userId), to: PLATFORM_ACCOUNTS.forfeiture };
  await postToLedger(context, [
    { type: 'forfeiture', referenceId: id, movements: [{ ...accounts, currency, amount }] },
  ]);
  await recordActivities(context, [
    { userId, type: 'forfeiture', direction: 'out', resourceId: id, currency, amount, valueAud },
  ]);
}

function assertNoBlockers(blockers) {
  if (blockers.length > 0) throw createBlockedError(blockers.map(formatBlocker));
}

function normalizeOwnBankAccount({ bsb, accountNumber }) {
  try {
    return normalizeAccount({
      countryCode: 'AU',
      method: 'bank',
      providerCode: bsb,
      accountNumber,
    });
  } catch (error) {
    // A recipient has its BSB in `providerCode`, and this request in `bsb`.
    throw error.code === 'invalid_bsb' ? createRecipientError(error.code, { field: 'bsb' }) : error;
  }
}
