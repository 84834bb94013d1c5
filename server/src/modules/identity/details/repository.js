import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const HISTORY_ROW_LIMIT = 50;
const NAME_CHANGE_COLUMNS = sql`
  id, user_id, status, previous_name, legal_name, doc_type, encrypted_doc_number, reject_reason,
  created_at`;

export function insertPhoneChange(context, { userId, phone }) {
  return executeStatement(
    context,
    sql`INSERT INTO phone_changes (user_id, phone, created_at)
        VALUES (${userId}, ${phone}, ${context.clock.now()})`,
  );
}

/** Lists `{ phone, createdAt }`, newest first. `phone` is null where the user removed it. */
export function selectPhoneHistory(context, userId) {
  return queryRows(
    context,
    sql`SELECT phone, created_at FROM phone_changes WHERE user_id = ${userId}
        ORDER BY sequence DESC LIMIT ${HISTORY_ROW_LIMIT}`,
  );
}

export function insertNameChange(context, nameChange) {
  const { userId, previousName, legalName, docType, encryptedDocNumber } = nameChange;
  return queryRow(
    context,
    sql`INSERT INTO name_changes (user_id, previous_name, legal_name, doc_type,
                                  encrypted_doc_number, created_at)
        VALUES (${userId}, ${previousName}, ${legalName}, ${docType}, ${encryptedDocNumber},
                ${context.clock.now()})
        RETURNING ${NAME_CHANGE_COLUMNS}`,
  );
}

export function selectNameChange(context, nameChangeId) {
  return queryRow(
    context,
    sql`SELECT ${NAME_CHANGE_COLUMNS} FROM name_changes WHERE id = ${nameChangeId}`,
  );
}

export function selectLatestNameChange(context, userId) {
  return queryRow(
    context,
    sql`SELECT ${NAME_CHANGE_COLUMNS} FROM name_changes WHERE user_id = ${userId}
        ORDER BY sequence DESC LIMIT 1`,
  );
}

export function updateNameChangeStatus(context, { nameChangeId, status, rejectReason }) {
  return queryRow(
    context,
    sql`UPDATE name_changes SET status = ${status}, reject_reason = ${rejectReason}
        WHERE id = ${nameChangeId} RETURNING ${NAME_CHANGE_COLUMNS}`,
  );
}
