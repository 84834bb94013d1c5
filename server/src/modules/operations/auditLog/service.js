import { readPage } from '../../../db/paging.js';
import { selectAuditEntries } from '../../core/audit/repository.js';
import { formatAuditEntry } from './responses.js';

export function listAuditEntries(context, { customerId, cursor, limit }) {
  return readPage(
    { cursor, limit },
    (range) => selectAuditEntries(context, { customerId, ...range }),
    formatAuditEntry,
  );
}
