import { Router } from 'express';
import { listHoldings } from './service.js';

export function createHoldingRouter(context, { requireUser }) {
  const router = Router();

  router.get('/holdings', requireUser, async ({ user }, response) => {
    response.json(await listHoldings(context, user.id));
  });

  return router;
}
