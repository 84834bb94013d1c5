import { Router } from 'express';
import { getPublicConfig } from './service.js';

export function createConfigRouter(context, { allowAnyone }) {
  const router = Router();

  router.get('/config', allowAnyone, (_request, response) => {
    response.json(getPublicConfig(context));
  });

  return router;
}
