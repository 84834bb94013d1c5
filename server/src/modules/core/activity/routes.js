import { Router } from 'express';
import { listActivity } from './service.js';

export function createActivityRouter(context, { requireUser }) {
  const router = Router();

  router.get('/activity', requireUser, async ({ user, query }, response) => {
    response.json(await listActivity(context, { ...query, userId: user.id }));
  });

  return router;
}
