import { millisecondsInHour } from 'date-fns/constants';
import { refreshCurrencyRates } from './service.js';

export const currencyRateJobs = [
  { name: 'refresh_currency_rates', intervalMs: millisecondsInHour, run: refreshCurrencyRates },
];
