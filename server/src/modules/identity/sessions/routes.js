import { Router } from 'express';
import { removePushToken, setPushToken } from './pushTokens.js';
import { logIn, logOut, signUp } from './service.js';

export function createSessionRouter(context, { allowAnyone, requireUser }) {
  const router = Router();

  router.post('/auth/signup', allowAnyone, async ({ body, ip }, response) => {
    response.status(201).json(await signUp(context, { credentials: body, ipAddress: ip }));
  });

  router.post('/auth/login', allowAnyone, async ({ body, ip }, response) => {
    response.json(await logIn(context, { credentials: body, ipAddress: ip }));
  });

  router.post('/auth/logout', requireUser, async ({ sessionId }, response) => {
    await logOut(context, sessionId);
    response.status(204).end();
  });

  router.put('/me/push-token', requireUser, async ({ sessionId, body }, response) => {
    await setPushToken(context, { ...body, sessionId });
    response.status(204).end();
  });

  router.delete('/me/push-token', requireUser, async ({ sessionId }, response) => {
    await removePushToken(context, sessionId);
    response.status(204).end();
  });

  return router;
}
