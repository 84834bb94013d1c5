import { Router } from 'express';
import { freezeCustomer, getCustomer, unfreezeCustomer } from './service.js';

export function createCustomerRouter(context, { requireOperator }) {
  const router = Router();

  router.get('/operator/customers/:id', requireOperator, async ({ params }, response) => {
    response.json(await getCustomer(context, params.id));
  });

  router.post(
    '/operator/customers/:id/freeze',
    requireOperator,
    async ({ user, params, body }, response) => {
      const input = { reason: body?.reason, operatorId: user.id, customerId: params.id };
      response.json(await freezeCustomer(context, input));
    },
  );

  router.post(
    '/operator/customers/:id/unfreeze',
    requireOperator,
    async ({ user, params, body }, response) => {
      const input = { reason: body?.reason, operatorId: user.id, customerId: params.id };
      response.json(await unfreezeCustomer(context, input));
    },
  );

  return router;
}
