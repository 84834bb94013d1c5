import { readPage } from '../../../db/paging.js';
import { listAuditEntries } from '../../core/audit/service.js';
import { loadUsersById } from '../../identity/users/service.js';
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
  const usersById = await loadUsersById(context, userIds);

  return entries.map((entry) => ({
    ...entry,
    operatorEmail: usersById.get(entry.operatorId).email,
    customerEmail: usersById.get(entry.customerId)?.email ?? null,
  }));
}
