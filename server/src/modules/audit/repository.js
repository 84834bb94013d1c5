import { executeStatement, sql } from '../../db/sql.js';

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
