import { cancelMoneyAction, getMoneyActionResult } from './service.js';

export function addMoneyActionRoutes(router, context, { requireUser }) {
  router.get('/idempotency-keys/:key', requireUser, async ({ user, params }, response) => {
    response.json(await getMoneyActionResult(context, { userId: user.id, key: params.key }));
  });

  router.post('/idempotency-keys/:key/cancel', requireUser, async ({ user, params }, response) => {
    const result = await cancelMoneyAction(context, { userId: user.id, key: params.key });
    if (result) response.json(result);
    else response.status(204).end();
  });
}
