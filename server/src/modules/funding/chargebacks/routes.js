import { Router } from 'express';
import { getChargeback } from './service.js';

export function createChargebackRouter(context, { requireUser }) {
  const router = Router();

  router.get('/chargebacks/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getChargeback(context, { userId: user.id, chargebackId: params.id }));
  });

  return router;
}
