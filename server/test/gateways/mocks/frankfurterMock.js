import { Router } from 'express';
import {
  BASELINE_MID_RATES,
  formatUtcDate,
  listUtcDates,
} from '../../../dev/gateways/marketData.js';
import { startMockServer } from './mockServer.js';

export async function startFrankfurterMock({ clock }) {
  const rowOverrides = new Map();

  function listRates({ query }, response) {
    const quotes = query.quotes.split(',');
    if (query.base !== 'AUD' || quotes.some((quote) => !BASELINE_MID_RATES[quote])) {
      return response.status(422).json({ status: 422, message: 'invalid currency' });
    }
    const dates = listUtcDates(query.from ?? formatUtcDate(clock.now()), clock.now());
    return response.json(
      dates.flatMap((date) =>
        quotes.map((quote) => ({
          date,
          base: query.base,
          quote,
          rate: Number(BASELINE_MID_RATES[quote]),
          ...rowOverrides.get(quote),
        })),
      ),
    );
  }

  const server = await startMockServer(Router().get('/v2/rates', listRates));
  return {
    ...server,
    environment: { FRANKFURTER_URL: server.url },
    overrideRow: (quote, fields) => rowOverrides.set(quote, fields),
  };
}
