import { withTransaction } from '../../../db/transaction.js';
import { Big, isWithinPercent } from '../../../utils/amounts.js';
import { addCalendarDays, getSydneyDate } from '../../../utils/dates.js';
import { closeCases, openCase } from '../../core/cases/service.js';
import { createCurrencyRateError } from './errors.js';
import {
  lockRates,
  selectRate,
  selectRates,
  updateUnconfirmedRate,
  upsertRate,
} from './repository.js';

// Rates are published on business days, and Easter has none for four days.
const MAXIMUM_RATE_AGE_DAYS = 5;
const MAXIMUM_MOVE_PCT = '10';

export async function refreshCurrencyRates(context) {
  const today = getSydneyDate(context.clock.now());
  const reportedRates = await context.gateways.rate.getCurrencyRates();
  const rates = reportedRates
    .filter(({ date }) => date <= today)
    .toSorted((first, second) => first.currency.localeCompare(second.currency));

  await withTransaction(context, async (transaction) => {
    const storedRates = await lockRates(transaction);
    for (const rate of rates) {
      const storedRate = storedRates.find(({ currency }) => currency === rate.currency);
      await storeRate(transaction, rate, storedRate);
    }
  });
}

/** Returns the units of `currency` per AUD. Asks the gateway if no fresh rate is stored. */
export async function getMidRate(context, currency) {
  const storedMidRate = await findFreshMidRate(context, currency);
  if (storedMidRate) return storedMidRate;

  await refreshCurrencyRates(context).catch((error) =>
    context.logger.warn({ err: error, currency }, 'Currency rate refresh failed'),
  );
  const refreshedMidRate = await findFreshMidRate(context, currency);
  if (!refreshedMidRate) throw createCurrencyRateError('rate_unavailable', { currency });
  return refreshedMidRate;
}

/** Returns `{ currency, midRate }` of each stored rate that is fresh and not paused. */
export async function listUsableMidRates(context) {
  const rates = await selectRates(context);
  return rates.filter((rate) => !rate.unconfirmedMidRate && isFresh(context, rate));
}

export async function acceptUnconfirmedRate(transaction, { subjectId: currency }) {
  const { unconfirmedMidRate, unconfirmedDate } = await selectRate(transaction, currency);
  await upsertRate(transaction, { currency, midRate: unconfirmedMidRate, date: unconfirmedDate });
}

async function storeRate(transaction, rate, storedRate) {
  const midRate = new Big(rate.midRate);
  const isPlausible = !storedRate || isWithinPercent(midRate, storedRate.midRate, MAXIMUM_MOVE_PCT);
  const caseKey = { types: ['rate_jump'], subjectId: rate.currency };

  // Each reported rate has its own case, so an operator accepts only the one that they saw.
  if (storedRate?.unconfirmedMidRate && !storedRate.unconfirmedMidRate.eq(midRate)) {
    await closeCases(transaction, {
      ...caseKey,
      outcome: isPlausible ? 'moved_back' : 'superseded',
    });
  }
  if (isPlausible) await upsertRate(transaction, rate);
  else await pauseCurrency(transaction, rate, storedRate);
}

async function pauseCurrency(transaction, rate, storedRate) {
  const { currency, midRate } = rate;
  await updateUnconfirmedRate(transaction, rate);
  await openCase(transaction, {
    type: 'rate_jump',
    subjectId: currency,
    details: { currency, midRate, previousMidRate: storedRate.midRate },
  });
}

/** Throws `rate_paused` while a move of `currency` is unconfirmed. */
async function findFreshMidRate(context, currency) {
  const rate = await selectRate(context, currency);
  if (rate?.unconfirmedMidRate) throw createCurrencyRateError('rate_paused', { currency });

  return rate && isFresh(context, rate) ? rate.midRate : undefined;
}

function isFresh({ clock }, { date }) {
  return date >= addCalendarDays(getSydneyDate(clock.now()), -MAXIMUM_RATE_AGE_DAYS);
}
