import { checkRecipientName } from './nameCheck.js';
import {
  createRecipient,
  deleteRecipient,
  getRecipient,
  listRecipients,
  replaceRecipient,
  updateRecipient,
} from './service.js';

/** `listener` has `onUpdate` and `onDelete`, which take the change's transaction and the recipient. */
export function addRecipientRoutes(router, context, { requireUser }, listener) {
  router.get('/recipients', requireUser, async ({ user }, response) => {
    response.json(await listRecipients(context, user.id));
  });

  router.post('/recipients', requireUser, async ({ user, body }, response) => {
    response.status(201).json(await createRecipient(context, { userId: user.id, fields: body }));
  });

  router.post('/recipients/name-checks', requireUser, async ({ user, body }, response) => {
    response.json(await checkRecipientName(context, { user, fields: body }));
  });

  router.get('/recipients/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getRecipient(context, { userId: user.id, recipientId: params.id }));
  });

  router.put('/recipients/:id', requireUser, async ({ user, params, body }, response) => {
    const input = { userId: user.id, recipientId: params.id, fields: body };
    response.json(await replaceRecipient(context, input, listener));
  });

  router.patch('/recipients/:id', requireUser, async ({ user, params, body }, response) => {
    const input = { userId: user.id, recipientId: params.id, fields: body };
    response.json(await updateRecipient(context, input, listener));
  });

  router.delete('/recipients/:id', requireUser, async ({ user, params }, response) => {
    await deleteRecipient(context, { userId: user.id, recipientId: params.id }, listener);
    response.status(204).end();
  });
}
