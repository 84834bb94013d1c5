import { Router } from 'express';
import { readAttempt } from '../../core/idempotency/attempt.js';
import { getRememberedAccount, withdrawToBank } from './service.js';

export function createWithdrawalRouter(context, { requireUser }) {
  const router = Router();

  router.post('/withdrawals', requireUser, async (request, response) => {
    const attempt = readAttempt(request, 201);
    response.status(201).json(await withdrawToBank(context, attempt, request.body));
  });

  router.get('/withdrawals/account', requireUser, async ({ user }, response) => {
    response.json(await getRememberedAccount(context, user.id));
  });

  return router;
}
