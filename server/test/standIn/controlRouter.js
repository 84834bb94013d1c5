import express from 'express';
import { BASELINE_MID_RATES } from '../../dev/gateways/marketData.js';
import { runAllJobs } from '../../dev/runJobs.js';
import { toSinglePage } from '../../src/db/paging.js';
import { createCommonError } from '../../src/errors.js';
import { handleError } from '../../src/middleware/errorHandler.js';
import { createRequestLogger } from '../../src/middleware/requestLogger.js';
import { ensureCheckout } from '../../src/modules/funding/fundings/checkout.js';
import { findFunding } from '../../src/modules/funding/fundings/service.js';
import { EXCHANGE_ASSETS } from '../../src/modules/trading/prices/rules.js';
import { createTestUser } from './testUsers.js';
import {
  assertPositiveDecimal,
  assertValidBankCredit,
  assertValidField,
  assertValidUser,
} from './validation.js';

const PAYOUT_OUTCOMES = ['paid_out', 'failed', 'pending', 'timeout'];
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const FUNDING_OUTCOMES = {
  succeeded: (gateway, processorRef) => gateway.approvePayment(processorRef),
  failed: (gateway, processorRef) => gateway.declinePayment(processorRef, 'Card declined'),
  mismatched: (gateway, processorRef) => gateway.approvePayment(processorRef, '5.00'),
  charged_back(gateway, processorRef) {
    gateway.approvePayment(processorRef);
    gateway.disputePayment(processorRef, 'lost');
  },
  dispute_won: (gateway, processorRef) => gateway.disputePayment(processorRef, 'won'),
};

/** Creates the `/test` routes of the stand-in server. */
export function createControlRouter(context) {
  const { clock, gateways, logger } = context;
  let latestJobRun = Promise.resolve();
  const router = express.Router();
  router.use('/test', createRequestLogger(logger), express.json());

  router.post('/test/users', async ({ body }, response) => {
    assertValidUser(body);
    response.status(201).json(await createTestUser(context, body));
  });

  router.put('/test/clock', ({ body: { now } = {} }, response) => {
    assertValidField('now', typeof now === 'string' && !Number.isNaN(Date.parse(now)));
    clock.freezeAt(now);
    response.json({ now: clock.now() });
  });

  router.put('/test/payouts', ({ body: { outcome } = {} }, response) => {
    assertValidField('outcome', PAYOUT_OUTCOMES.includes(outcome));
    gateways.payout.setOutcome(outcome);
    response.json({ outcome });
  });

  router.put('/test/prices', ({ body: { asset, aud } = {} }, response) => {
    assertValidField('asset', EXCHANGE_ASSETS.includes(asset));
    assertPositiveDecimal('aud', aud);
    gateways.rate.setAssetPrice(asset, String(aud));
    response.json({ asset, aud });
  });

  router.put('/test/currency-rates', ({ body: { currency, midRate } = {} }, response) => {
    assertValidField('currency', Object.hasOwn(BASELINE_MID_RATES, currency));
    assertPositiveDecimal('midRate', midRate);
    gateways.rate.setCurrencyRate(currency, String(midRate));
    response.json({ currency, midRate });
  });

  router.put('/test/fundings/:id', async ({ params, body: { outcome } = {} }, response) => {
    assertValidField('id', UUID_PATTERN.test(params.id));
    assertValidField('outcome', Object.hasOwn(FUNDING_OUTCOMES, outcome));
    const funding = await findFunding(context, params.id);
    if (!funding) throw createCommonError('not_found');

    const { processorRef } = await ensureCheckout(context, funding);
    FUNDING_OUTCOMES[outcome](gateways.funding, processorRef);
    response.json({ outcome });
  });

  router.post('/test/bank-credits', ({ body = {} }, response) => {
    assertValidBankCredit(body);
    gateways.bank.addEntry({ ...body, amountAud: String(body.amountAud) });
    response.status(201).json(body);
  });

  router.post('/test/jobs', async (_request, response) => {
    // A concurrent run would skip the jobs that this one has claimed, and respond before they end.
    const runJobs = () => runAllJobs(context);
    latestJobRun = latestJobRun.then(runJobs, runJobs);
    await latestJobRun;
    response.json({ now: clock.now() });
  });

  router.get('/test/emails', (_request, response) => {
    response.json(toSinglePage(gateways.mail.listMessages()));
  });

  router.use('/test', handleError);
  return router;
}
