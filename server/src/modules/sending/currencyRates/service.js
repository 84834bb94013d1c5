import { addCalendarDays, getSydneyDate } from '../../../utils/dates.js';
import { createCurrencyRateError } from './errors.js';
import { selectRate, upsertRates } from './repository.js';

// Rates are published on business days, and Easter has none for four days.
const MAX_RATE_AGE_DAYS = 5;

export async function refreshCurrencyRates(context) {
  await upsertRates(context, await context.gateways.rate.getCurrencyRates());
}

/** Returns the units of `currency` per AUD. Asks the gateway if no fresh rate is stored. */
export async function getMidRate(context, currency) {
  const storedRate = await findFreshRate(context, currency);
  if (storedRate) return storedRate.midRate;

  await refreshCurrencyRates(context).catch((error) =>
    context.logger.warn({ err: error, currency }, 'Currency rate refresh failed'),
  );
  const refreshedRate = await findFreshRate(context, currency);
  if (!refreshedRate) throw createCurrencyRateError('rate_unavailable', { currency });
  return refreshedRate.midRate;
}

function findFreshRate(context, currency) {
  const earliestDate = addCalendarDays(getSydneyDate(context.clock.now()), -MAX_RATE_AGE_DAYS);
  return selectRate(context, { currency, earliestDate });
}
