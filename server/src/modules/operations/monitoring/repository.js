import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

/** Returns those of `resourceIds` that a case of `type` already has as evidence. */
export async function selectRecordedIds(context, { type, resourceIds }) {
  const rows = await queryRows(
    context,
    sql`SELECT resource_id FROM monitoring_evidence
        WHERE resource_id = ANY (${resourceIds}) AND case_type = ${type}`,
  );
  return new Set(rows.map(({ resourceId }) => resourceId));
}

export function insertEvidence(context, staffCase, evidence) {
  return executeStatement(
    context,
    sql`INSERT INTO monitoring_evidence (case_type, case_id, resource_id, amount_aud, created_at)
        SELECT ${staffCase.type}, ${staffCase.id}, id, "amountAud", "createdAt"
        FROM json_to_recordset(${JSON.stringify(evidence)})
          AS evidence (id uuid, "amountAud" numeric, "createdAt" timestamptz)
        ON CONFLICT DO NOTHING`,
  );
}

/** Returns `{ count, totalAud }`. */
export function selectEvidenceSummary(context, caseId) {
  return queryRow(
    context,
    sql`SELECT count(*), sum(amount_aud) AS total_aud FROM monitoring_evidence
        WHERE case_id = ${caseId}`,
  );
}

export async function selectNewestEvidenceIds(context, { caseId, rowLimit }) {
  const rows = await queryRows(
    context,
    sql`SELECT resource_id FROM monitoring_evidence WHERE case_id = ${caseId}
        ORDER BY created_at DESC LIMIT ${rowLimit}`,
  );
  return rows.map(({ resourceId }) => resourceId);
}
