import { alertJobs } from './automation/alerts/jobs.js';
import { scheduleJobs } from './automation/schedules/jobs.js';
import { emailJobs } from './core/emails/jobs.js';
import { idempotencyJobs } from './core/idempotency/jobs.js';
import { ledgerJobs } from './core/ledger/jobs.js';
import { bankDepositJobs } from './funding/bankDeposits/jobs.js';
import { chargebackJobs } from './funding/chargebacks/jobs.js';
import { fundingJobs } from './funding/fundings/jobs.js';
import { refundJobs } from './funding/refunds/jobs.js';
import { repaymentJobs } from './funding/repayments/jobs.js';
import { emailConfirmationJobs } from './identity/emailConfirmations/jobs.js';
import { passwordJobs } from './identity/passwords/jobs.js';
import { pushJobs } from './identity/push/jobs.js';
import { sanctionsJobs } from './identity/sanctions/jobs.js';
import { sessionJobs } from './identity/sessions/jobs.js';
import { monitoringJobs } from './operations/monitoring/jobs.js';
import { vaultJobs } from './saving/vault/jobs.js';
import { currencyRateJobs } from './sending/currencyRates/jobs.js';
import { quoteJobs } from './sending/quotes/jobs.js';
import { transferJobs } from './sending/transfers/jobs.js';
import { withdrawalJobs } from './sending/withdrawals/jobs.js';
import { orderJobs } from './trading/orders/jobs.js';
import { otcJobs } from './trading/otc/jobs.js';
import { priceJobs } from './trading/prices/jobs.js';
import { tradeJobs } from './trading/trades/jobs.js';

/** README.md describes the two kinds of job. */
export const jobs = [
  ...priceJobs,
  ...orderJobs,
  ...currencyRateJobs,
  ...fundingJobs,
  ...refundJobs,
  ...bankDepositJobs,
  ...chargebackJobs,
  ...repaymentJobs,
  ...transferJobs,
  ...scheduleJobs,
  ...alertJobs,
  ...withdrawalJobs,
  ...monitoringJobs,
  ...otcJobs,
  ...vaultJobs,
  ...pushJobs,
  ...emailJobs,
  ...sanctionsJobs,
  ...sessionJobs,
  ...passwordJobs,
  ...emailConfirmationJobs,
  ...idempotencyJobs,
  ...quoteJobs,
  ...tradeJobs,
  ...ledgerJobs,
];
