import { Router } from 'express';
import { checkReadiness } from './service.js';

export function createHealthRouter(context, { allowAnyone }) {
  const router = Router();

  router.get('/health', allowAnyone, (_request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/ready', allowAnyone, async (_request, response) => {
    response.json(await checkReadiness(context));
  });

  return router;
}
