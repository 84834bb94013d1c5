import { readClient } from './clients.js';
import { listDevices, signOutDevice, signOutDevices } from './devices.js';
import { removePushToken, setPushToken } from './pushTokens.js';
import { completeLogIn, logIn, logOut, signUp } from './service.js';

export function addSessionRoutes(router, context, { allowAnyone, requireUser }) {
  router.post('/auth/signup', allowAnyone, async (request, response) => {
    response
      .status(201)
      .json(await signUp(context, { credentials: request.body, client: readClient(request) }));
  });

  router.post('/auth/login', allowAnyone, async (request, response) => {
    response.json(await logIn(context, { credentials: request.body, client: readClient(request) }));
  });

  router.post('/auth/login/second-factor', allowAnyone, async (request, response) => {
    response.json(await completeLogIn(context, { ...request.body, client: readClient(request) }));
  });

  router.post('/auth/logout', requireUser, async ({ sessionId }, response) => {
    await logOut(context, sessionId);
    response.status(204).end();
  });

  router.get('/me/sessions', requireUser, async ({ user, sessionId }, response) => {
    response.json(await listDevices(context, { userId: user.id, currentSessionId: sessionId }));
  });

  router.delete('/me/sessions', requireUser, async ({ user, sessionId }, response) => {
    await signOutDevices(context, { userId: user.id, keptSessionId: sessionId });
    response.status(204).end();
  });

  router.delete('/me/sessions/:id', requireUser, async ({ user, params }, response) => {
    await signOutDevice(context, { userId: user.id, sessionId: params.id });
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
}
