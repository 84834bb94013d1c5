import { getRefund } from './service.js';

export function addRefundRoutes(router, context, { requireUser }) {
  router.get('/card-refunds/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getRefund(context, { userId: user.id, refundId: params.id }));
  });
}
