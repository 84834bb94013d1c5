import { readAttempt } from '../../core/idempotency/attempt.js';
import { getLatestAccount, withdrawToBank } from './service.js';

export function addWithdrawalRoutes(router, context, { requireUser }) {
  router.post('/withdrawals', requireUser, async (request, response) => {
    const attempt = readAttempt(request, 201);
    response.status(201).json(await withdrawToBank(context, attempt, request.body));
  });

  router.get('/withdrawals/account', requireUser, async ({ user }, response) => {
    response.json(await getLatestAccount(context, user.id));
  });
}
