import { authJobs } from './auth/jobs.js';
import { closureJobs } from './closure/jobs.js';
import { currencyRateJobs } from './currencyRates/jobs.js';
import { fundingJobs } from './fundings/jobs.js';
import { idempotencyJobs } from './idempotency/jobs.js';
import { notificationJobs } from './notifications/jobs.js';
import { otcJobs } from './otc/jobs.js';
import { overviewJobs } from './overview/jobs.js';
import { passwordJobs } from './passwords/jobs.js';
import { payoutJobs } from './payouts/jobs.js';
import { priceJobs } from './prices/jobs.js';
import { quoteJobs } from './quotes/jobs.js';
import { tradeJobs } from './trades/jobs.js';
import { vaultJobs } from './vault/jobs.js';

/** A periodic job is `{ name, intervalMs, run }`, and a queued job is `{ name, run }`. */
export const jobs = [
  ...priceJobs,
  ...currencyRateJobs,
  ...fundingJobs,
  ...payoutJobs,
  ...closureJobs,
  ...otcJobs,
  ...vaultJobs,
  ...notificationJobs,
  ...authJobs,
  ...passwordJobs,
  ...idempotencyJobs,
  ...quoteJobs,
  ...tradeJobs,
  ...overviewJobs,
];
