import { isMatch } from 'date-fns/isMatch';
import { toPositiveDecimal } from './decimal.js';
import { createJsonRequester, createResponseError, joinUrl } from './http.js';

/** The currency half of RateGateway, over the Frankfurter v2 API. */
export function createFrankfurterGateway({ baseUrl, currencies, timeoutMs }) {
  const requestJson = createJsonRequester({ timeoutMs });
  const url = joinUrl(baseUrl, `/v2/rates?base=AUD&quotes=${currencies.join(',')}`);

  function isUsableRow({ base, quote, rate, date }) {
    return (
      base === 'AUD' &&
      currencies.includes(quote) &&
      toPositiveDecimal(rate) !== null &&
      isMatch(String(date), 'yyyy-MM-dd')
    );
  }

  async function readRates(description, ratesUrl) {
    const response = await requestJson(description, ratesUrl);
    if (!Array.isArray(response.body)) {
      throw createResponseError(response, response.body.message ?? 'the body is not an array');
    }
    return response.body.filter(isUsableRow).map(({ quote, rate, date }) => ({
      currency: quote,
      midRate: toPositiveDecimal(rate),
      date,
    }));
  }

  return {
    getCurrencyRates: () => readRates('Frankfurter rates read', url),
    getCurrencyHistory: ({ sinceDate }) =>
      readRates('Frankfurter history read', `${url}&from=${sinceDate}`),
  };
}
