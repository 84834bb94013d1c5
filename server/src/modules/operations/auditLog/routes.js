import { listAuditEntries } from './service.js';

export const auditRoutes = [
  {
    method: 'get',
    path: '/operator/audit-log',
    access: 'operator',
    handle: (context, { query }) => listAuditEntries(context, query),
  },
];
