import { searchCustomers } from './service.js';

export function addSearchRoutes(router, context, { requireOperator }) {
  router.get('/operator/customers', requireOperator, async ({ query }, response) => {
    response.json(await searchCustomers(context, query));
  });
}
