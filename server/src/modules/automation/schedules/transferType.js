import {
  assertRecipientUnchanged,
  createQuote,
  priceTypedAmount,
} from '../../sending/quotes/service.js';
import { sendTransfer } from '../../sending/transfers/service.js';

/** Scheduled transfers. types.js describes the keys. */
export const transferType = {
  amountFields: ['sendAud', 'receiveAmount'],
  targetFields: ['recipientId', 'handle'],

  async prepareTerms(context, user, request) {
    const { amountField, amount, paymentReference } = request;
    const quote = await createQuote(context, { user, ...buildQuoteRequest(request) });
    const { recipientId, toUserId, recipient } = quote;
    const currency = amountField === 'sendAud' ? 'AUD' : recipient.payoutCurrency;

    return async (transaction) => {
      await assertRecipientUnchanged(transaction, quote);
      return { recipientId, toUserId, recipient, paymentReference, amountField, amount, currency };
    };
  },

  async estimateCostAud(context, { amountField, amount, currency }) {
    if (amountField === 'sendAud') return amount;
    const request = { receiveAmount: amount.toFixed(), payoutCurrency: currency };
    return (await priceTypedAmount(context, request)).sendAud;
  },

  runOccurrence(context, schedule, runOnce) {
    const { userId, paymentReference } = schedule;
    const request = { userId, paymentReference, ...buildQuoteRequest(schedule) };
    return sendTransfer(context, request, runOnce);
  },
};

// A stored schedule names a payee by ID, which stays theirs when their handle changes.
function buildQuoteRequest({ recipientId, toUserId, handle, amountField, amount }) {
  return { recipientId, handle: toUserId ?? handle, [amountField]: amount.toFixed() };
}
