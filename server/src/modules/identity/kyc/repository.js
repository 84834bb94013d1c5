import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { CUSTOMER_SUMMARY } from '../users/columns.js';

const CUSTOMER_COLUMNS = sql`
  submission.id, submission.user_id, submission.status, submission.legal_name, submission.dob,
  submission.address, submission.doc_type, submission.doc_issuer, submission.submitted_at`;

const CURRENT_ADDRESS = sql`
  coalesce((SELECT address FROM address_changes WHERE submission_id = submission.id
            ORDER BY sequence DESC LIMIT 1), submission.address)`;

const SELECT_FOR_OPERATOR = sql`
  SELECT ${CUSTOMER_COLUMNS}, submission.sequence, submission.encrypted_doc_number,
         submission.reject_reason, submission.reviewed_by, submission.reviewed_at,
         submission.verification_method, ${CUSTOMER_SUMMARY} AS customer,
         (SELECT coalesce(json_agg(json_build_object(
                   'id', id, 'reason', reject_reason, 'reviewedAt', reviewed_at
                 ) ORDER BY sequence DESC), '[]')
          FROM kyc_submissions
          WHERE user_id = submission.user_id AND sequence < submission.sequence
            AND status = 'rejected'
         ) AS earlier_rejections,
         (SELECT coalesce(json_agg(${CUSTOMER_SUMMARY} ORDER BY users.sequence), '[]') FROM users
          WHERE users.id <> submission.user_id AND users.id IN
            (SELECT user_id FROM kyc_submissions WHERE doc_hash = submission.doc_hash)
         ) AS duplicate_customers
  FROM kyc_submissions AS submission JOIN users ON users.id = submission.user_id`;

export function insertSubmission(context, submission) {
  const { userId, legalName, dob, address, docType, encryptedDocNumber, docHash } = submission;
  return queryRow(
    context,
    sql`INSERT INTO kyc_submissions AS submission (user_id, legal_name, dob, address, doc_type,
          doc_issuer, encrypted_doc_number, doc_hash, submitted_at)
        VALUES (${userId}, ${legalName}, ${dob}, ${JSON.stringify(address)}, ${docType},
          ${submission.docIssuer}, ${encryptedDocNumber}, ${docHash}, ${context.clock.now()})
        RETURNING ${CUSTOMER_COLUMNS}`,
  );
}

export function selectLatestSubmission(context, userId) {
  return queryRow(
    context,
    sql`SELECT ${CUSTOMER_COLUMNS} FROM kyc_submissions AS submission
        WHERE user_id = ${userId} ORDER BY sequence DESC LIMIT 1`,
  );
}

/** Returns `{ submissionId, legalName, dob, docType, address }`, with the current name and address. */
export function selectIdentity(context, userId) {
  return queryRow(
    context,
    sql`SELECT submission.id AS submission_id, users.legal_name, dob, doc_type,
               ${CURRENT_ADDRESS} AS address
        FROM kyc_submissions AS submission JOIN users ON users.id = user_id
        WHERE user_id = ${userId} ORDER BY submission.sequence DESC LIMIT 1`,
  );
}

/** Returns the current name and address of each of `userIds`, and the document that verified them. */
export function selectLatestDocuments(context, userIds) {
  return queryRows(
    context,
    sql`SELECT DISTINCT ON (user_id) user_id, users.legal_name, dob, ${CURRENT_ADDRESS} AS address,
               doc_type, doc_issuer, encrypted_doc_number, verification_method
        FROM kyc_submissions AS submission JOIN users ON users.id = user_id
        WHERE user_id = ANY (${userIds}) ORDER BY user_id, submission.sequence DESC`,
  );
}

export function selectOperatorSubmission(context, submissionId) {
  return queryRow(context, sql`${SELECT_FOR_OPERATOR} WHERE submission.id = ${submissionId}`);
}

export function selectPendingSubmissions(context, { afterSequence, rowLimit }) {
  return queryRows(
    context,
    sql`${SELECT_FOR_OPERATOR}
        WHERE submission.status = 'pending' AND users.closed_at IS NULL
          AND submission.sequence > ${afterSequence}
        ORDER BY submission.sequence LIMIT ${rowLimit}`,
  );
}

export function updateSubmissionStatus(context, decision) {
  const { submissionId, status, reason, verificationMethod, operatorId } = decision;
  return executeStatement(
    context,
    sql`UPDATE kyc_submissions
        SET status = ${status}, reject_reason = ${reason}, reviewed_by = ${operatorId},
            verification_method = ${verificationMethod}, reviewed_at = ${context.clock.now()}
        WHERE id = ${submissionId}`,
  );
}
