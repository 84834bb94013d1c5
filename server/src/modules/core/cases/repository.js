import { subMinutes } from 'date-fns';
import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const NOTE_RETRY_WINDOW_MINUTES = 10;

const COLUMNS = sql`
  id, sequence, number, type, subject_id, customer_id, details, created_at, due_at, closed_at,
  outcome, reason, closed_by, is_answered AS is_latest_message_from_staff`;

/** Returns undefined if the subject already has an open case of `type`. */
export function insertCase(context, { type, subjectId, customerId, details = {}, ...dates }) {
  const { createdAt = context.clock.now(), dueAt } = dates;
  return queryRow(
    context,
    sql`INSERT INTO cases (type, subject_id, customer_id, details, created_at, due_at)
        VALUES (${type}, ${subjectId}, ${customerId}, ${JSON.stringify(details)}, ${createdAt},
                ${dueAt})
        ON CONFLICT (subject_id, type) WHERE closed_at IS NULL DO NOTHING
        RETURNING ${COLUMNS}`,
  );
}

export function selectCase(context, caseId) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM cases WHERE id = ${caseId}`);
}

/** Returns the subject's open case of `type`, which cannot close until the transaction ends. */
export function lockOpenCase(transaction, { type, subjectId }) {
  return queryRow(
    transaction,
    sql`SELECT ${COLUMNS} FROM cases
        WHERE subject_id = ${subjectId} AND type = ${type} AND closed_at IS NULL
        FOR NO KEY UPDATE`,
  );
}

/** Merges `details` into those of the case. */
export function updateCaseDetails(context, caseId, details) {
  return executeStatement(
    context,
    sql`UPDATE cases SET details = details || ${JSON.stringify(details)} WHERE id = ${caseId}`,
  );
}

/** Closes the subject's open cases that have one of `types`, and returns their count. */
export function updateOpenCases(context, { types, subjectId, ...resolution }) {
  const condition = sql`subject_id = ${subjectId} AND type = ANY (${types})`;
  return updateOutcome(context, condition, resolution);
}

/** Closes one case. Returns 0 if it was already closed. */
export function updateOpenCase(context, caseId, resolution) {
  return updateOutcome(context, sql`id = ${caseId}`, resolution);
}

/** Lists the open cases of `types`, oldest first. A case can be older than its `sequence` implies. */
export function selectOpenCases(context, { types, afterSequence, rowLimit, ...filter }) {
  const pageCondition = afterSequence
    ? sql`(created_at, sequence) > (
            SELECT created_at, sequence FROM cases WHERE sequence = ${afterSequence})`
    : sql`true`;
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM cases
        WHERE closed_at IS NULL AND type = ANY (${types}) AND ${getCustomerCondition(filter)}
          AND ${pageCondition}
        ORDER BY created_at, sequence LIMIT ${rowLimit}`,
  );
}

/** Lists open and closed cases, newest first. */
export function selectNewestCases(context, { types, beforeSequence, rowLimit, ...filter }) {
  const typeCondition = types ? sql`type = ANY (${types})` : sql`true`;
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM cases
        WHERE ${getCustomerCondition(filter)} AND ${typeCondition}
          AND sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}

/** Returns `{ count, oldestAt }` of the open cases of `types`. */
export function selectOpenCaseSummary(context, { types, ...filter }) {
  return queryRow(
    context,
    sql`SELECT count(*), min(created_at) AS oldest_at FROM cases
        WHERE closed_at IS NULL AND type = ANY (${types}) AND ${getCustomerCondition(filter)}`,
  );
}

/** Returns 0 for a repeat of a recent note, so that a request with a lost response can be retried. */
export function insertNote(context, { caseId, authorId, text }) {
  const now = context.clock.now();
  return executeStatement(
    context,
    sql`INSERT INTO case_notes (case_id, author_id, text, created_at)
        SELECT ${caseId}, ${authorId}, ${text}, ${now}
        WHERE NOT EXISTS (
          SELECT FROM case_notes
          WHERE case_id = ${caseId} AND author_id = ${authorId} AND text = ${text}
            AND created_at > ${subMinutes(now, NOTE_RETRY_WINDOW_MINUTES)})`,
  );
}

export function selectNotes(context, caseId) {
  return queryRows(
    context,
    sql`SELECT id, author_id, text, created_at FROM case_notes
        WHERE case_id = ${caseId} ORDER BY sequence`,
  );
}

function updateOutcome(context, condition, { outcome, reason, operatorId }) {
  return executeStatement(
    context,
    sql`UPDATE cases
        SET closed_at = ${context.clock.now()}, outcome = ${outcome}, reason = ${reason},
            closed_by = ${operatorId}
        WHERE closed_at IS NULL AND ${condition}`,
  );
}

/** Keeps only the cases about any `customerId`, and omits those about any `hiddenCustomerId`. */
function getCustomerCondition({ customerId, hiddenCustomerId }) {
  return sql`${customerId ? sql`customer_id = ${customerId}` : sql`true`}
    AND ${hiddenCustomerId ? sql`customer_id IS DISTINCT FROM ${hiddenCustomerId}` : sql`true`}`;
}
