import { getAuditLog } from './service.js';

export function addAuditLogRoutes(router, context, { requireOperator }) {
  router.get('/operator/audit-log', requireOperator, async ({ user, query }, response) => {
    response.json(await getAuditLog(context, { ...query, hiddenCustomerId: user.id }));
  });
}
