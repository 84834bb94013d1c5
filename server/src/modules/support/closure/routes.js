import { readAttempt } from '../../core/idempotency/attempt.js';
import {
  closeAccount,
  closeVault,
  forfeitHoldings,
  getClosure,
  refundClosingBalance,
  withdrawClosingBalance,
} from './service.js';

export function addClosureRoutes(router, context, { requireUser }) {
  router.get('/me/closure', requireUser, async ({ user }, response) => {
    response.json(await getClosure(context, user.id));
  });

  router.delete('/me', requireUser, async ({ user }, response) => {
    await closeAccount(context, user.id);
    response.status(204).end();
  });

  router.post('/me/closing-withdrawal', requireUser, async (request, response) => {
    const attempt = readAttempt(request, 201);
    response.status(201).json(await withdrawClosingBalance(context, attempt, request.body));
  });

  router.post('/me/vault-closure', requireUser, async (request, response) => {
    response.json(await closeVault(context, readAttempt(request)));
  });

  router.post('/me/forfeitures', requireUser, async (request, response) => {
    response.json(await forfeitHoldings(context, readAttempt(request)));
  });

  router.post('/fundings/refunds', requireUser, async (request, response) => {
    response.json(await refundClosingBalance(context, readAttempt(request), request.body));
  });
}
