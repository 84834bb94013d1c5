import Big from 'big.js';

export function calculateChange(openingAud, closingAud) {
  const changeAud = new Big(closingAud).minus(openingAud);
  return { changeAud, changePct: changeAud.times(100).div(openingAud) };
}

/** Returns the colour token for a signed `change`. */
export function getChangeColor(change) {
  if (new Big(change).eq(0)) return 'textSecondary';
  return new Big(change).gt(0) ? 'positive' : 'negative';
}
