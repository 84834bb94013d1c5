import { Router } from 'express';
import { getRefund } from './service.js';

export function createRefundRouter(context, { requireUser }) {
  const router = Router();

  router.get('/card-refunds/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getRefund(context, { userId: user.id, refundId: params.id }));
  });

  return router;
}
