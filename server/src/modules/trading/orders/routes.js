import { readAttempt } from '../../core/idempotency/attempt.js';
import { cancelOrder, getOrder, listOrders, placeOrder } from './service.js';

export function addOrderRoutes(router, context, { requireUser }) {
  router.post('/orders', requireUser, async (request, response) => {
    const attempt = readAttempt(request, 201);
    response.status(201).json(await placeOrder(context, attempt, request.body));
  });

  router.get('/orders', requireUser, async ({ user, query }, response) => {
    response.json(await listOrders(context, { ...query, userId: user.id }));
  });

  router.get('/orders/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getOrder(context, { userId: user.id, orderId: params.id }));
  });

  router.post('/orders/:id/cancel', requireUser, async ({ user, params }, response) => {
    response.json(await cancelOrder(context, { userId: user.id, orderId: params.id }));
  });
}
