import Big from 'big.js';

/** Returns the error with which the server would refuse to confirm `quote`, or null. */
export function findQuoteRestriction(quote, { paymentMethod, balances }) {
  const { sendAud, remainingLimitAud, sourceAsset, sourceAmount } = quote;
  if (new Big(sendAud).gt(remainingLimitAud)) {
    return { code: 'rolling_limit_exceeded', params: { remainingLimitAud } };
  }

  const [amount, currency] = sourceAsset ? [sourceAmount, sourceAsset] : [sendAud, 'AUD'];
  const isCovered = paymentMethod === 'card' || new Big(amount).lte(balances[currency]);
  return isCovered ? null : { code: 'insufficient_balance' };
}
