import {
  getAvailableAccount,
  getLockedAccount,
  PLATFORM_ACCOUNTS,
} from '../../core/ledger/accounts.js';
import { postToLedger } from '../../core/ledger/postings.js';

export function reserveFunds(context, { id, userId, sendAud }) {
  const movement = createAudMovement(
    getAvailableAccount(userId),
    getLockedAccount(userId),
    sendAud,
  );
  return postToLedger(context, [
    { type: 'transfer_reserved', referenceId: id, movements: [movement] },
  ]);
}

export function payOutFunds(context, { id, userId, toUserId, sendAud, feeAud }) {
  const lockedAccount = getLockedAccount(userId);
  const payeeAccount = toUserId ? getAvailableAccount(toUserId) : PLATFORM_ACCOUNTS.payout;
  const movements = [
    createAudMovement(lockedAccount, payeeAccount, sendAud.minus(feeAud)),
    createAudMovement(lockedAccount, PLATFORM_ACCOUNTS.fees, feeAud),
  ];
  return postToLedger(context, [{ type: 'transfer_paid_out', referenceId: id, movements }]);
}

export function returnFunds(context, { id, userId, sendAud }) {
  const movement = createAudMovement(
    getLockedAccount(userId),
    getAvailableAccount(userId),
    sendAud,
  );
  return postToLedger(context, [
    { type: 'transfer_refunded', referenceId: id, movements: [movement] },
  ]);
}

function createAudMovement(from, to, amount) {
  return { from, to, currency: 'AUD', amount };
}
