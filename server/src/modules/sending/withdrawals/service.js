import { createCommonError } from '../../../errors.js';
import { enqueueJob } from '../../../jobs/queue.js';
import { Big, ZERO } from '../../../utils/amounts.js';
import { queueEmail } from '../../core/emails/service.js';
import { findIdentity } from '../../identity/kyc/service.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { createRecipientSnapshot } from '../quotes/destinations.js';
import { LOCAL_RATE } from '../quotes/pricing.js';
import { normalizeAccount } from '../recipients/accounts.js';
import { createRecipientError } from '../recipients/errors.js';
import { isLargeAmount } from '../transfers/limits.js';
import { formatEmailDetails } from '../transfers/responses.js';
import {
  findLatestUnrefundedWithdrawal,
  findReleasedWithdrawal,
  findTransfer,
  openTransfer,
  setAccountHolderName,
} from '../transfers/service.js';

export const FIND_ACCOUNT_HOLDER_JOB = 'find_account_holder';

export function withdrawToBank(context, attempt, { amountAud, ...bankAccount }) {
  const sendAud = new Big(amountAud);
  if (sendAud.eq(ZERO)) throw createCommonError('invalid_request', { field: 'amountAud' });
  const account = normalizeOwnBankAccount(bankAccount);

  return runMoneyAction(context, attempt, (transaction, user) =>
    createWithdrawal(transaction, user, { account, sendAud }),
  );
}

/**
 * Sends `sendAud` to the user's own bank account, with no fee or limit. `account` comes from
 * `normalizeOwnBankAccount`. A withdrawal with `isClosing` is always reviewed.
 */
export async function createWithdrawal(transaction, user, { account, sendAud, isClosing }) {
  const userId = user.id;
  const { legalName } = await findIdentity(transaction, userId);
  const recipient = createRecipientSnapshot({ ...account, name: legalName });
  const isNewAccount = !(await findReleasedWithdrawal(transaction, { userId, ...account }));

  const transfer = await openTransfer(transaction, user, {
    quote: { userId, recipient, sendAud, feeAud: ZERO, rate: LOCAL_RATE, receiveAmount: sendAud },
    flagReason: findFlagReason({ sendAud, isNewAccount, isClosing }),
  });
  if (transfer.status === 'flagged') {
    await enqueueJob(transaction, FIND_ACCOUNT_HOLDER_JOB, { subjectId: transfer.id });
  }
  if (isNewAccount) await sendNewAccountEmail(transaction, transfer);
  return transfer;
}

/** Returns the account of the user's latest withdrawal that did not come back. */
export async function getLatestAccount(context, userId) {
  const withdrawal = await findLatestUnrefundedWithdrawal(context, userId);
  if (!withdrawal) return { account: null };

  const { providerCode, accountNumber } = withdrawal.recipient;
  const released = await findReleasedWithdrawal(context, { userId, providerCode, accountNumber });
  return { account: { bsb: providerCode, accountNumber, isReviewed: Boolean(released) } };
}

/** Stores, for the reviewer, the name that the payout provider has for a withdrawal's account. */
export async function recordAccountHolder(context, transferId) {
  const { recipient } = await findTransfer(context, transferId);
  const name = await context.gateways.payout.findAccountName(recipient);
  await setAccountHolderName(context, { transferId, name });
}

export function normalizeOwnBankAccount({ bsb, accountNumber }) {
  try {
    return normalizeAccount({
      countryCode: 'AU',
      method: 'bank',
      providerCode: bsb,
      accountNumber,
    });
  } catch (error) {
    // A recipient has its BSB in `providerCode`, and this request in `bsb`.
    const isBsbError = ['invalid_bsb', 'unknown_bsb'].includes(error.code);
    throw isBsbError ? createRecipientError(error.code, { field: 'bsb' }) : error;
  }
}

function findFlagReason({ sendAud, isNewAccount, isClosing }) {
  if (isClosing) return 'closing_withdrawal';
  if (isNewAccount) return 'new_withdrawal_account';
  return isLargeAmount(sendAud) ? 'large_amount' : null;
}

function sendNewAccountEmail(transaction, transfer) {
  const { userId, createdAt } = transfer;
  const details = formatEmailDetails(transfer, createdAt);
  return queueEmail(transaction, { userId, type: 'withdrawal_to_new_account', details });
}
