import { millisecondsInHour } from 'date-fns/constants';
import { backfillRateHistory } from './history.js';
import { refreshCurrencyRates } from './service.js';

export const currencyRateJobs = [
  { name: 'refresh_currency_rates', intervalMs: millisecondsInHour, run: refreshRatesAndHistory },
];

// The back-fill reaches up to the accepted rates, so it follows their refresh.
async function refreshRatesAndHistory(context) {
  await refreshCurrencyRates(context);
  await backfillRateHistory(context);
}
