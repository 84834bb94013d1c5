import {
  freezeOwnAccount,
  getCustomerCase,
  listCustomerCases,
  sendCustomerMessage,
  submitCase,
} from './service.js';

export function addHelpRoutes(router, context, { requireUser }) {
  router.get('/cases', requireUser, async ({ user, query }, response) => {
    response.json(await listCustomerCases(context, { ...query, userId: user.id }));
  });

  router.post('/cases', requireUser, async ({ user, body }, response) => {
    response.status(201).json(await submitCase(context, { ...body, userId: user.id }));
  });

  router.get('/cases/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getCustomerCase(context, { userId: user.id, caseId: params.id }));
  });

  router.post('/cases/:id/messages', requireUser, async ({ user, params, body }, response) => {
    const input = { userId: user.id, caseId: params.id, text: body.text };
    response.json(await sendCustomerMessage(context, input));
  });

  router.post('/me/freeze', requireUser, async ({ user }, response) => {
    response.json(await freezeOwnAccount(context, user.id));
  });
}
