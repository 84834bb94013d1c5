import { getChargeback } from './service.js';

export function addChargebackRoutes(router, context, { requireUser }) {
  router.get('/chargebacks/:id', requireUser, async ({ user, params }, response) => {
    response.json(await getChargeback(context, { userId: user.id, chargebackId: params.id }));
  });
}
