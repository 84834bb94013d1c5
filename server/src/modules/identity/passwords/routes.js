import { readClient } from '../sessions/clients.js';
import { changePassword, confirmPasswordReset, requestPasswordReset } from './service.js';

export function addPasswordRoutes(router, context, { allowAnyone, requireUser }) {
  router.post('/auth/password-resets', allowAnyone, async (request, response) => {
    await requestPasswordReset(context, { fields: request.body, client: readClient(request) });
    response.status(204).end();
  });

  router.post('/auth/password-resets/confirm', allowAnyone, async (request, response) => {
    await confirmPasswordReset(context, { fields: request.body, client: readClient(request) });
    response.status(204).end();
  });

  router.put('/me/password', requireUser, async (request, response) => {
    const { user, sessionId, body } = request;
    await changePassword(context, { user, sessionId, fields: body, client: readClient(request) });
    response.status(204).end();
  });
}
