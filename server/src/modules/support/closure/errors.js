import { defineErrors } from '../../../errors.js';

const BLOCKER_DESCRIPTIONS = {
  frozen_account: () => 'the hold on your account',
  open_order: () => 'an open order',
  open_otc_request: () => 'an open OTC request',
  vault_balance: ({ currency }) => `the ${currency} in your vault`,
  unpaid_interest: ({ currency }) => `unpaid ${currency} interest`,
  asset_balance: ({ currency }) => `your ${currency} balance`,
  open_transfer: () => 'an open transfer',
  pending_funding: () => 'a pending top-up',
  pending_refund: () => 'a pending card refund',
  open_chargeback: () => 'a disputed card payment',
  amount_owed: () => 'the amount that you owe',
  aud_balance: () => 'your AUD balance',
};

const LIST_FORMAT = new Intl.ListFormat('en-AU');

export const createClosureError = defineErrors({
  closure_blocked: { status: 409, message: 'First clear {summary} in Close account.' },
  balance_changed: {
    status: 409,
    message: 'Your balance is now AUD {balanceAud}. Check the amount, then confirm again.',
  },
  no_aud_balance: { status: 422, message: 'Your AUD wallet is already empty.' },
  nothing_to_forfeit: { status: 422, message: 'None of your holdings is worth under one cent.' },
  closing_withdrawal_required: {
    status: 422,
    message: "You're verified, so withdraw your balance to your bank account instead.",
  },
});

/** Returns the error that names each of the formatted `blockers`. */
export function createBlockedError(blockers) {
  const descriptions = blockers.map((blocker) => BLOCKER_DESCRIPTIONS[blocker.type](blocker));
  const summary = LIST_FORMAT.format(new Set(descriptions));
  return createClosureError('closure_blocked', { summary, blockers });
}
