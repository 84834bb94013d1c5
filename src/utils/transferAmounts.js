/** Returns the `{ field, value }` to start from. A payout amount applies only in its own currency. */
export function getInitialAmount({ sendAud = '', receiveAmount, payoutCurrency }, corridor) {
  return receiveAmount && payoutCurrency === corridor.payoutCurrency
    ? { field: 'receiveAmount', value: String(receiveAmount) }
    : { field: 'sendAud', value: String(sendAud) };
}

/** Returns the amount of `draft` in AUD, which carries over to another currency, or undefined. */
export function getDraftSendAud({ typedField, amount, quote }) {
  return (typedField === 'sendAud' ? amount.value : quote?.sendAud) ?? undefined;
}
