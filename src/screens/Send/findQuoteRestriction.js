import Big from 'big.js';

/** Returns the error with which the server would refuse to confirm `quote`, or null. */
export function findQuoteRestriction({ sendAud, remainingLimitAud }, availableAud) {
  const amountAud = new Big(sendAud);
  if (amountAud.gt(remainingLimitAud)) {
    return { code: 'rolling_limit_exceeded', params: { remainingLimitAud } };
  }
  if (amountAud.gt(availableAud)) {
    return { code: 'insufficient_balance', shortfallAud: amountAud.minus(availableAud) };
  }
  return null;
}
