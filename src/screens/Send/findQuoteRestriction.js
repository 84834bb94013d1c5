import Big from 'big.js';
import { AUD_DECIMALS } from '../../constants/currencies';

/** Returns the error with which the server would refuse to confirm `quote`, or null. */
export function findQuoteRestriction({ sendAud, remainingLimitAud }, availableAud) {
  const amountAud = new Big(sendAud);
  if (amountAud.gt(remainingLimitAud)) {
    return { code: 'rolling_limit_exceeded', params: { remainingLimitAud } };
  }
  if (amountAud.gt(availableAud)) {
    const shortfallAud = amountAud.minus(availableAud).toFixed(AUD_DECIMALS);
    return { code: 'insufficient_balance', shortfallAud };
  }
  return null;
}
