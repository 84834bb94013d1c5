import { sumField } from '../../../utils/amounts.js';
import { getAvailableAccount, getLockedAccount } from './accounts.js';
import { postToLedger } from './postings.js';
import { deleteHold, insertHold, selectHold, upsertHold } from './repository.js';

export { selectHolds as listHolds } from './repository.js';

// Each function runs in a transaction that has locked the users involved. `type` is the type of its
// posting, and `referenceId` the ID of the resource that owns the hold.

/** Moves `amount` from the user's available balance to locked. Throws `insufficient_balance`. */
export async function createHold(transaction, hold) {
  await lockAmount(transaction, hold);
  await insertHold(transaction, hold);
}

/** Like `createHold`, but adds to the hold of `referenceId` if that is already open. */
export async function increaseHold(transaction, hold) {
  await lockAmount(transaction, hold);
  await upsertHold(transaction, hold);
}

/** Ends the hold: pays each `{ to, amount }` of `payments`, and returns the rest to the user. */
export async function settleHold(transaction, { type, referenceId, payments }) {
  const hold = await deleteHold(transaction, referenceId);
  if (!hold) throw new Error(`No open hold has the referenceId ${referenceId}`);

  const { userId, currency } = hold;
  const remainder = {
    to: getAvailableAccount(userId),
    amount: hold.amount.minus(sumField(payments, 'amount')),
  };
  const from = getLockedAccount(userId);
  const movements = [...payments, remainder].map((payment) => ({ from, currency, ...payment }));
  await postToLedger(transaction, [{ type, referenceId, movements }]);
}

/** Ends the hold, and returns all of it to the user. */
export function releaseHold(transaction, { type, referenceId }) {
  return settleHold(transaction, { type, referenceId, payments: [] });
}

/** Like `releaseHold`, for a resource that may hold nothing. Returns whether it had a hold. */
export async function releaseHoldIfOpen(transaction, { type, referenceId }) {
  const isOpen = Boolean(await selectHold(transaction, referenceId));
  if (isOpen) await releaseHold(transaction, { type, referenceId });
  return isOpen;
}

function lockAmount(transaction, { type, referenceId, userId, currency, amount }) {
  const accounts = { from: getAvailableAccount(userId), to: getLockedAccount(userId) };
  const movements = [{ ...accounts, currency, amount }];
  return postToLedger(transaction, [{ type, referenceId, movements }]);
}
