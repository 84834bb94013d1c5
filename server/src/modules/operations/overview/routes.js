import { Router } from 'express';
import { listPositions } from './positions.js';

export function createOverviewRouter(context, { requireOperator }) {
  const router = Router();

  router.get('/operator/positions', requireOperator, async (_request, response) => {
    response.json(await listPositions(context));
  });

  return router;
}
