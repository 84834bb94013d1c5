import { randomUUID } from 'node:crypto';
import { formatAmount, isWholeMinorUnits, ZERO } from '../../../utils/amounts.js';
import { WALLET_CURRENCIES } from '../../../utils/currencies.js';
import { createLedgerError } from './errors.js';
import { insertEntries } from './repository.js';

/**
 * Writes `postings` and updates the customer balances, all in one statement. A posting is
 * `{ type, referenceId, movements }` and a movement is `{ from, to, currency, amount }`, so each
 * posting sums to zero per currency. The caller holds the row lock of every user involved.
 *
 * Throws `insufficient_balance` if a customer balance would become negative.
 */
export async function postToLedger(context, postings) {
  if (!context.isTransaction) throw new Error('postToLedger must be called in a transaction');

  const entries = postings.flatMap(toEntries);
  try {
    await insertEntries(context, entries);
  } catch (error) {
    if (error.constraint !== 'balances_amount_not_negative') throw error;
    const { currency, amount } = entries.find((entry) => entry.userId && entry.amount.lt(ZERO));
    const requiredAmount = formatAmount(amount.abs(), currency);
    throw createLedgerError('insufficient_balance', { currency, requiredAmount });
  }
}

function toEntries({ type, referenceId, movements }) {
  const postingId = randomUUID();
  const createEntry = ({ userId, name }, currency, amount) => ({
    postingId,
    type,
    referenceId,
    userId,
    account: name,
    currency,
    amount,
  });

  return movements.flatMap(({ from, to, currency, amount }) => {
    if (!WALLET_CURRENCIES.includes(currency)) {
      throw new RangeError(`Posting ${type} has an unknown currency: ${currency}`);
    }
    if (amount.lt(ZERO) || !isWholeMinorUnits(amount, currency)) {
      throw new RangeError(`Posting ${type} has an invalid amount: ${amount} ${currency}`);
    }
    if (amount.eq(ZERO)) return [];
    return [createEntry(from, currency, amount.neg()), createEntry(to, currency, amount)];
  });
}
