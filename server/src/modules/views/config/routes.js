import { Router } from 'express';
import { getPublicConfig } from './service.js';

export function createConfigRouter(context, { allowAnyone }) {
  const router = Router();

  router.get('/config', allowAnyone, (request, response) => {
    response.json(getPublicConfig(context, context.config.getPublicUrl(request)));
  });

  return router;
}
