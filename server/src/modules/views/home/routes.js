import { Router } from 'express';
import { getHome } from './service.js';

export function createHomeRouter(context, { requireUser }) {
  const router = Router();

  router.get('/home', requireUser, async ({ user }, response) => {
    response.json(await getHome(context, user));
  });

  return router;
}
