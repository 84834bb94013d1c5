import { addCalendarDays, getSydneyDate } from '../../../utils/dates.js';
import { insertPastRates, selectRateHistory } from './repository.js';

const HISTORY_DAYS = 30;

/** Returns `{ date, midRate }`, oldest first. A date without a published rate has no point. */
export function listMidRateHistory(context, currency) {
  return selectRateHistory(context, { currency, sinceDate: getHistoryStartDate(context) });
}

export async function backfillRateHistory(context) {
  const sinceDate = getHistoryStartDate(context);
  await insertPastRates(context, await context.gateways.rate.getCurrencyHistory({ sinceDate }));
}

function getHistoryStartDate({ clock }) {
  return addCalendarDays(getSydneyDate(clock.now()), -HISTORY_DAYS);
}
