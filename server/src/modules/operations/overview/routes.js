import { Router } from 'express';
import { listPositions } from './positions.js';
import { listQueues } from './queues.js';

export function createOverviewRouter(context, { requireOperator }) {
  const router = Router();

  router.get('/operator/queues', requireOperator, async (_request, response) => {
    response.json(await listQueues(context));
  });

  router.get('/operator/positions', requireOperator, async (_request, response) => {
    response.json(await listPositions(context));
  });

  return router;
}
