import {
  changeEmail,
  confirmEmail,
  getPendingEmail,
  resendConfirmationCode,
} from './emailService.js';
import {
  completeSetup,
  getSecondFactor,
  renewRecoveryCodes,
  startSetup,
  turnOffSecondFactor,
  verifySession,
} from './secondFactorService.js';

export function addSecurityRoutes(router, context, { requireUser }) {
  router.get('/me/email', requireUser, async ({ user }, response) => {
    response.json(await getPendingEmail(context, user.id));
  });

  router.put('/me/email', requireUser, async ({ user, body }, response) => {
    response.json(await changeEmail(context, { user, fields: body }));
  });

  router.post('/me/email/codes', requireUser, async ({ user }, response) => {
    await resendConfirmationCode(context, user.id);
    response.status(204).end();
  });

  router.post('/me/email/confirm', requireUser, async ({ user, body }, response) => {
    response.json(await confirmEmail(context, { userId: user.id, code: body.code }));
  });

  router.get('/me/second-factor', requireUser, async ({ user }, response) => {
    response.json(await getSecondFactor(context, user));
  });

  router.post('/me/second-factor/setup', requireUser, async ({ user, body }, response) => {
    response.json(await startSetup(context, { user, fields: body }));
  });

  router.post('/me/second-factor/enable', requireUser, async (request, response) => {
    response.json(await completeSetup(context, readCodeRequest(request)));
  });

  router.post('/me/second-factor/disable', requireUser, async ({ user, body }, response) => {
    response.json(await turnOffSecondFactor(context, { user, fields: body }));
  });

  router.post('/me/second-factor/verify', requireUser, async (request, response) => {
    await verifySession(context, readCodeRequest(request));
    response.status(204).end();
  });

  router.post('/me/recovery-codes', requireUser, async ({ user, body }, response) => {
    response.json(await renewRecoveryCodes(context, { user, fields: body }));
  });
}

function readCodeRequest({ user, sessionId, body }) {
  return { userId: user.id, sessionId, code: body.code };
}
