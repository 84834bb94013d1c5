import { createCommonError } from '../../../errors.js';
import { getCorridor } from '../corridors/service.js';
import { listMidRateHistory } from '../currencyRates/history.js';
import { getMidRate, listUsableMidRates } from '../currencyRates/service.js';
import { calculateRate } from '../quotes/pricing.js';
import { formatPrice } from '../quotes/responses.js';
import { DELIVERY_ESTIMATES } from '../quotes/rules.js';
import { priceTypedAmount } from '../quotes/service.js';

/** Returns the amounts that a quote would have now, with the corridor's fastest delivery. */
export async function estimateTransfer(context, { countryCode, sendAud, receiveAmount }) {
  const { payoutCurrency, methods } = loadCorridor(countryCode);
  if (Boolean(sendAud) === Boolean(receiveAmount)) {
    throw createCommonError('invalid_request', { field: 'sendAud' });
  }

  const price = await priceTypedAmount(context, { sendAud, receiveAmount, payoutCurrency });
  const fastestMethod = Object.keys(DELIVERY_ESTIMATES).find((method) => methods.includes(method));
  return {
    countryCode,
    payoutCurrency,
    ...formatPrice(price, payoutCurrency),
    deliveryEstimate: DELIVERY_ESTIMATES[fastestMethod],
  };
}

/** Returns the corridor's history, and its current `rate` or null while that cannot be quoted. */
export async function getCorridorRates(context, countryCode) {
  const payoutCurrency = getForeignCurrency(countryCode);
  const rates = await listQuotableRates(context);
  const history = await listMidRateHistory(context, payoutCurrency);

  return {
    countryCode,
    payoutCurrency,
    rate: rates.find(({ currency }) => currency === payoutCurrency)?.rate.toFixed() ?? null,
    history: history.map(({ date, midRate }) => ({
      date,
      rate: calculateRate({ midRate, payoutCurrency }).toFixed(),
    })),
  };
}

/** Returns `{ currency, rate }`, including the margin, for each fresh and confirmed rate. */
export async function listQuotableRates(context) {
  const midRates = await listUsableMidRates(context);
  return midRates.map(({ currency, midRate }) => ({
    currency,
    rate: calculateRate({ midRate, payoutCurrency: currency }),
  }));
}

/** Returns the `{ currency, rate }` that a quote to `countryCode` would have, or throws as it would. */
export async function getQuotableRate(context, countryCode) {
  const currency = getForeignCurrency(countryCode);
  const midRate = await getMidRate(context, currency);
  return { currency, rate: calculateRate({ midRate, payoutCurrency: currency }) };
}

function loadCorridor(countryCode) {
  const corridor = getCorridor(countryCode);
  if (!corridor) throw createCommonError('invalid_request', { field: 'countryCode' });
  return corridor;
}

function getForeignCurrency(countryCode) {
  const { payoutCurrency } = loadCorridor(countryCode);
  if (payoutCurrency !== 'AUD') return payoutCurrency;
  throw createCommonError('invalid_request', { field: 'countryCode' });
}
