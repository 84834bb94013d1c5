import { isSameName } from '../../../utils/names/comparison.js';
import { findUserByIdentifier, withUserLock } from '../../identity/users/service.js';
import { findWalletId } from './paymentReferences.js';
import {
  lockImports,
  selectDeposit,
  selectDepositsByBankReference,
  selectLatestCreditedDeposit,
  selectReceivedDeposits,
} from './repository.js';
import { creditDeposit, sendToReview, withdrawFromReview } from './settlement.js';

export async function settleReceivedDeposits(context) {
  for (const { id, paymentReference } of await selectReceivedDeposits(context)) {
    const walletId = findWalletId(paymentReference ?? '');
    const customer = walletId && (await findUserByIdentifier(context, { walletId }));

    await withUserLock(context, customer?.id, async (transaction, user) => {
      await lockImports(transaction);
      const deposit = await selectDeposit(transaction, id);
      if (deposit.status !== 'received') return;

      if (deposit.isReversal) await reviewReversal(transaction, deposit, user);
      else await settleCredit(transaction, deposit, user);
    });
  }
}

/** `user` is the customer whose reference the deposit has, if any. */
async function settleCredit(transaction, deposit, user) {
  const customerId = user?.id;
  if (deposit.currency !== 'AUD') {
    return sendToReview(transaction, deposit, { type: 'foreign_deposit', customerId });
  }

  const reviewReason =
    deposit.reviewReason ??
    ((await findCounterpart(transaction, deposit)) ? 'reversed' : findMismatch(deposit, user));
  return reviewReason
    ? sendToReview(transaction, deposit, { type: 'unmatched_deposit', customerId, reviewReason })
    : creditDeposit(transaction, deposit, user.id);
}

function findMismatch({ payerName }, user) {
  if (!user) return 'unknown_reference';
  if (user.closedAt) return 'account_closed';
  if (user.kycStatus !== 'approved') return 'not_verified';
  if (user.isFrozen) return 'account_frozen';
  return payerName && isSameName(payerName, user.legalName) ? null : 'name_mismatch';
}

async function reviewReversal(transaction, reversal, user) {
  const original = await findOriginal(transaction, reversal, user);
  if (original?.status === 'credited') {
    const link = { customerId: original.userId, originalId: original.id };
    return sendToReview(transaction, reversal, { type: 'reversed_deposit', ...link });
  }

  // The money has left the account, so staff must no longer assign it.
  if (original?.status === 'in_review') await withdrawFromReview(transaction, original, 'returned');
  return sendToReview(transaction, reversal, { type: 'unmatched_reversal', customerId: user?.id });
}

/** A reversal with a bank reference of its own is matched by its customer and amount. */
async function findOriginal(transaction, reversal, user) {
  const original = await findCounterpart(transaction, reversal);
  if (original || !user || reversal.currency !== 'AUD') return original;
  return selectLatestCreditedDeposit(transaction, { userId: user.id, amount: reversal.amount });
}

/** Returns the reversal of a deposit, or the deposit of a reversal, by their shared bank reference. */
async function findCounterpart(transaction, { bankReference, isReversal, amount, currency }) {
  const deposits = await selectDepositsByBankReference(transaction, {
    references: [bankReference],
    isReversal: !isReversal,
  });
  return deposits.find((deposit) => deposit.currency === currency && deposit.amount.eq(amount));
}
