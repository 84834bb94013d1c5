import express from 'express';
import { createCommonError } from '../../src/errors.js';
import { runAllJobs } from '../../src/jobs/runner.js';
import { handleError } from '../../src/middleware/errorHandler.js';
import { createRequestLogger } from '../../src/middleware/requestLogger.js';
import { createTestUser } from './testUsers.js';

const PAYOUT_OUTCOMES = ['paid_out', 'failed', 'pending', 'timeout'];

/** Creates the `/test` routes of the stand-in server. */
export function createControlRouter(context) {
  const { clock, gateways, logger } = context;
  const router = express.Router();
  router.use('/test', createRequestLogger(logger), express.json());

  router.post('/test/users', async ({ body }, response) => {
    response.status(201).json(await createTestUser(context, body));
  });

  router.put('/test/clock', ({ body: { now } = {} }, response) => {
    if (Number.isNaN(Date.parse(now))) throw createCommonError('invalid_request', { field: 'now' });
    clock.freezeAt(now);
    response.json({ now: clock.now() });
  });

  router.put('/test/payouts', ({ body: { outcome } = {} }, response) => {
    if (!PAYOUT_OUTCOMES.includes(outcome)) {
      throw createCommonError('invalid_request', { field: 'outcome' });
    }
    gateways.payout.setOutcome(outcome);
    response.json({ outcome });
  });

  router.post('/test/jobs', async (_request, response) => {
    await runAllJobs(context);
    response.json({ now: clock.now() });
  });

  router.get('/test/emails', (_request, response) => {
    response.json({ items: gateways.mail.listMessages(), nextCursor: null });
  });

  router.use('/test', handleError);
  return router;
}
