import { Big, roundHalfUp, ZERO } from '../../../utils/amounts.js';
import { TRANSFER_RULES } from './rules.js';

const { fixedFeeAud, feePct, rateMarginPct, maximumAud } = TRANSFER_RULES;
const ONE_HUNDREDTH = new Big('0.01');

/** The rate of a transfer that is paid out in AUD. */
export const LOCAL_RATE = new Big('1');

/** Returns the rate that a customer gets: `midRate` less the margin. */
export function calculateRate({ midRate, payoutCurrency }) {
  return midRate.minus(getPercentage(midRate, getMarginPct(payoutCurrency)));
}

/** Prices sending `sendAud` into `payoutCurrency`, whose market rate is `midRate`. */
export function priceTransfer({ sendAud, midRate, payoutCurrency }) {
  const marginPct = getMarginPct(payoutCurrency);
  const rate = calculateRate({ midRate, payoutCurrency });
  const feeAud = roundHalfUp(fixedFeeAud.plus(getPercentage(sendAud, feePct)), 'AUD');
  const convertedAud = sendAud.minus(feeAud);

  return {
    sendAud,
    feeAud,
    convertedAud,
    midRate,
    rate,
    receiveAmount: roundHalfUp(convertedAud.times(rate), payoutCurrency),
    totalCostAud: roundHalfUp(feeAud.plus(getPercentage(convertedAud, marginPct)), 'AUD'),
  };
}

/**
 * Returns the smallest `sendAud` that delivers at least `receiveAmount`, by binary search over
 * cents. Returns one cent above the transfer maximum if no permitted amount is enough.
 */
export function findSendAud({ receiveAmount, midRate, payoutCurrency }) {
  let lowCents = 0;
  let highCents = maximumAud.times('100').toNumber() + 1;

  while (lowCents < highCents) {
    const middleCents = Math.floor((lowCents + highCents) / 2);
    const price = priceTransfer({ sendAud: toAud(middleCents), midRate, payoutCurrency });
    if (price.receiveAmount.gte(receiveAmount)) highCents = middleCents;
    else lowCents = middleCents + 1;
  }
  return toAud(lowCents);
}

function getMarginPct(payoutCurrency) {
  return payoutCurrency === 'AUD' ? ZERO : rateMarginPct;
}

function getPercentage(amount, pct) {
  return amount.times(pct).times(ONE_HUNDREDTH);
}

function toAud(cents) {
  return ONE_HUNDREDTH.times(String(cents));
}
