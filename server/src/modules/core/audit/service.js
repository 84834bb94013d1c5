import { subMinutes } from 'date-fns/subMinutes';
import { insertIdentityViews } from './repository.js';

export {
  insertAuditEntry as recordAuditEntry,
  selectAuditEntries as listAuditEntries,
} from './repository.js';

const POLLED_VIEW_INTERVAL_MINUTES = 60;

/**
 * Audits the identities in a response that the console polls. Each `{ customerId, resourceId }` of
 * `views` gets one entry per operator and interval.
 */
export function recordPolledIdentityViews(context, { operatorId, views }) {
  const since = subMinutes(context.clock.now(), POLLED_VIEW_INTERVAL_MINUTES);
  return insertIdentityViews(context, { operatorId, views, since });
}
