import { executeStatement, queryRows, sql } from '../../../db/sql.js';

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

/** Lists entries newest first: all of them, or with `customerId`, those about one customer. */
export function selectAuditEntries(context, { customerId, beforeSequence, rowLimit }) {
  const customerCondition = customerId ? sql`customer_id = ${customerId}` : sql`true`;
  return queryRows(
    context,
    sql`SELECT id, sequence, operator_id, action, customer_id, resource_id, details, created_at
        FROM audit_entries WHERE ${customerCondition} AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}
