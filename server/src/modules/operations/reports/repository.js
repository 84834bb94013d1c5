import { queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`
  report.id, report.sequence, number, transfer_count, total_aud, report.created_at,
  (SELECT email FROM users WHERE users.id = operator_id) AS operator_email`;

export function insertReport(context, { operatorId, transferCount, totalAud, encryptedCsv }) {
  return queryRow(
    context,
    sql`INSERT INTO transfer_reports AS report
          (operator_id, transfer_count, total_aud, encrypted_csv, created_at)
        VALUES (${operatorId}, ${transferCount}, ${totalAud}, ${encryptedCsv},
                ${context.clock.now()})
        RETURNING ${COLUMNS}`,
  );
}

export function selectReportWithFile(context, reportId) {
  return queryRow(
    context,
    sql`SELECT ${COLUMNS}, encrypted_csv FROM transfer_reports AS report WHERE id = ${reportId}`,
  );
}

export function selectReports(context, { beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM transfer_reports AS report WHERE sequence < ${beforeSequence}
        ORDER BY sequence DESC LIMIT ${rowLimit}`,
  );
}
