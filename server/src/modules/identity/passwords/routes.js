import { Router } from 'express';
import { changePassword, confirmPasswordReset, requestPasswordReset } from './service.js';

export function createPasswordRouter(context, { allowAnyone, requireUser }) {
  const router = Router();

  router.post('/auth/password-resets', allowAnyone, async ({ body, ip }, response) => {
    await requestPasswordReset(context, { fields: body, ipAddress: ip });
    response.status(204).end();
  });

  router.post('/auth/password-resets/confirm', allowAnyone, async ({ body, ip }, response) => {
    await confirmPasswordReset(context, { fields: body, ipAddress: ip });
    response.status(204).end();
  });

  router.put('/me/password', requireUser, async ({ user, sessionId, body }, response) => {
    await changePassword(context, { user, sessionId, fields: body });
    response.status(204).end();
  });

  return router;
}
