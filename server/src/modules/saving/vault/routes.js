import { readAttempt } from '../../core/idempotency/attempt.js';
import { getVault } from './overview.js';
import { deleteScheduledRate, listInterestRates, setInterestRate } from './rateService.js';
import {
  depositToVault,
  getInterestPayment,
  getVaultMove,
  listInterestPayments,
  withdrawFromVault,
} from './service.js';

export function addVaultRoutes(router, context, { requireUser, requireOperator }) {
  router.get('/vault', requireUser, async ({ user }, response) => {
    response.json(await getVault(context, user.id));
  });

  router.post('/vault/deposits', requireUser, async (request, response) => {
    const attempt = readAttempt(request, 201);
    response.status(201).json(await depositToVault(context, attempt, request.body));
  });

  router.post('/vault/withdrawals', requireUser, async (request, response) => {
    const attempt = readAttempt(request, 201);
    response.status(201).json(await withdrawFromVault(context, attempt, request.body));
  });

  router.get('/vault/moves/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getVaultMove(context, { userId: user.id, moveId: params.id }));
  });

  router.get('/vault/interest-payments', requireUser, async ({ user, query }, response) => {
    response.json(await listInterestPayments(context, { ...query, userId: user.id }));
  });

  router.get('/vault/interest-payments/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getInterestPayment(context, { userId: user.id, paymentId: params.id }));
  });

  router.get('/operator/interest-rates', requireOperator, async (_request, response) => {
    response.json(await listInterestRates(context));
  });

  router.post('/operator/interest-rates', requireOperator, async ({ user, body }, response) => {
    response.status(201).json(await setInterestRate(context, { ...body, operatorId: user.id }));
  });

  router.delete(
    '/operator/interest-rates/:asset/:effectiveFrom',
    requireOperator,
    async ({ user, params }, response) => {
      await deleteScheduledRate(context, { ...params, operatorId: user.id });
      response.status(204).end();
    },
  );
}
