import { defineErrors } from '../../../errors.js';

export const createTransferError = defineErrors({
  rolling_limit_exceeded: {
    status: 422,
    message: 'This is over your 30-day limit. You can send up to AUD {remainingLimitAud} more.',
  },
  conflicting_payment_method: {
    status: 422,
    message: "This quote sells a holding, so it can't also be paid by card.",
  },
  debt_outstanding: { status: 409, message: 'Top up your wallet to repay what you owe first.' },
  transfer_not_cancellable: { status: 409, message: 'This transfer can no longer be cancelled.' },
  transfer_not_flagged: { status: 409, message: "This transfer isn't waiting for review." },
  transfer_not_processing: { status: 409, message: "This transfer isn't waiting for its payout." },
  transfer_not_returnable: {
    status: 409,
    message: 'Only a transfer that the provider has paid out can be returned.',
  },
  // A sender can see this too, so it does not name sanctions.
  transfer_held: {
    status: 409,
    message: "This transfer can't be changed until a check is finished.",
  },
  own_transfer: { status: 422, message: 'Another operator must review your own transfer.' },
  sender_closed: {
    status: 409,
    message: "The sender's account is closed. Contact them to repay it to their bank account.",
  },
  sender_frozen: {
    status: 409,
    message: "The sender's account is frozen. Unfreeze it first, or refund the transfer.",
  },
  payout_provider_unavailable: {
    status: 503,
    message: "The payout provider didn't confirm an outcome. We'll keep checking.",
  },
});
