import { Router } from 'express';
import { getAuditLog } from './service.js';

export function createAuditLogRouter(context, { requireOperator }) {
  const router = Router();

  router.get('/operator/audit-log', requireOperator, async ({ query }, response) => {
    response.json(await getAuditLog(context, query));
  });

  return router;
}
