import { readPage } from '../../../db/paging.js';
import { listAuditEntries } from '../../core/audit/service.js';
import { listUsers } from '../../identity/users/service.js';
import { formatAuditEntry } from './responses.js';

export function getAuditLog(context, { cursor, limit, ...filter }) {
  return readPage(
    { cursor, limit },
    (range) => readAuditEntries(context, { ...filter, ...range }),
    formatAuditEntry,
  );
}

export async function readAuditEntries(context, filter) {
  const entries = await listAuditEntries(context, filter);
  const userIds = entries.flatMap(({ operatorId, customerId }) => [operatorId, customerId]);
  const users = await listUsers(context, userIds);
  const emailsById = new Map(users.map(({ id, email }) => [id, email]));

  return entries.map((entry) => ({
    ...entry,
    operatorEmail: emailsById.get(entry.operatorId),
    customerEmail: emailsById.get(entry.customerId) ?? null,
  }));
}
