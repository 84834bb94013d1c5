import { executeStatement, queryRows, sql } from '../../../db/sql.js';
import { addCalendarDays, getStartOfSydneyDate } from '../../../utils/dates.js';

/** Records an operator action. Call it in the action's transaction. */
export function insertAuditEntry(context, entry) {
  const { operatorId, action, customerId, resourceId, details = {} } = entry;
  return executeStatement(
    context,
    sql`INSERT INTO audit_entries
          (operator_id, action, customer_id, resource_id, details, created_at)
        VALUES (${operatorId}, ${action}, ${customerId}, ${resourceId}, ${JSON.stringify(details)},
                ${context.clock.now()})`,
  );
}

/** Skips each `{ customerId, resourceId }` of `views` that the operator has viewed after `since`. */
export function insertIdentityViews(context, { operatorId, views, since }) {
  return executeStatement(
    context,
    sql`INSERT INTO audit_entries
          (operator_id, action, customer_id, resource_id, details, created_at)
        SELECT ${operatorId}, 'kyc_viewed', customer_id, resource_id, '{}', ${context.clock.now()}
        FROM unnest(${views.map(({ customerId }) => customerId)}::uuid[],
                    ${views.map(({ resourceId }) => resourceId)}::text[])
          AS views (customer_id, resource_id)
        WHERE NOT EXISTS (
          SELECT FROM audit_entries entries
          WHERE entries.customer_id = views.customer_id
            AND entries.resource_id IS NOT DISTINCT FROM views.resource_id
            AND operator_id = ${operatorId} AND action = 'kyc_viewed' AND created_at > ${since})`,
  );
}

/** Lists the entries that pass every given filter, newest first. `topic` is an action's first word. */
export function selectAuditEntries(context, { beforeSequence, rowLimit, ...filter }) {
  const { customerId, hiddenCustomerId, operatorId, topic, date, areViewsOmitted } = filter;
  return queryRows(
    context,
    sql`SELECT id, sequence, operator_id, action, customer_id, resource_id, details, created_at
        FROM audit_entries
        WHERE sequence < ${beforeSequence}
          AND ${customerId ? sql`customer_id = ${customerId}` : sql`true`}
          AND ${hiddenCustomerId ? sql`customer_id IS DISTINCT FROM ${hiddenCustomerId}` : sql`true`}
          AND ${operatorId ? sql`operator_id = ${operatorId}` : sql`true`}
          AND ${topic ? sql`split_part(action, '_', 1) = ${topic}` : sql`true`}
          AND ${areViewsOmitted ? sql`action <> 'kyc_viewed'` : sql`true`}
          AND ${date ? getDateCondition(date) : sql`true`}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}

function getDateCondition(date) {
  const end = getStartOfSydneyDate(addCalendarDays(date, 1));
  return sql`created_at >= ${getStartOfSydneyDate(date)} AND created_at < ${end}`;
}
