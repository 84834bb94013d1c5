import { authJobs } from './identity/auth/jobs.js';
import { closureJobs } from './funding/refunds/jobs.js';
import { currencyRateJobs } from './sending/currencyRates/jobs.js';
import { fundingJobs } from './funding/fundings/jobs.js';
import { idempotencyJobs } from './core/idempotency/jobs.js';
import { notificationJobs } from './identity/push/jobs.js';
import { otcJobs } from './trading/otc/jobs.js';
import { overviewJobs } from './operations/overview/jobs.js';
import { passwordJobs } from './identity/passwords/jobs.js';
import { payoutJobs } from './sending/transfers/jobs.js';
import { priceJobs } from './trading/prices/jobs.js';
import { quoteJobs } from './sending/quotes/jobs.js';
import { tradeJobs } from './trading/trades/jobs.js';
import { vaultJobs } from './saving/vault/jobs.js';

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
