import { Router } from 'express';
import { searchCustomers } from './service.js';

export function createSearchRouter(context, { requireOperator }) {
  const router = Router();

  router.get('/operator/customers', requireOperator, async ({ query }, response) => {
    response.json(await searchCustomers(context, query));
  });

  return router;
}
