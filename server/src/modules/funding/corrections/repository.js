import { queryRow, sql } from '../../../db/sql.js';

const COLUMNS = sql`id, user_id, cause, resource_id, reference, amount_aud, is_absorbed, created_at`;

/** Returns undefined if the resource already has a correction with `cause`. */
export function insertCorrection(context, { userId, cause, resourceId, reference, ...fields }) {
  const { amountAud, isAbsorbed = false } = fields;
  return queryRow(
    context,
    sql`INSERT INTO corrections
          (user_id, cause, resource_id, reference, amount_aud, is_absorbed, created_at)
        VALUES (${userId}, ${cause}, ${resourceId}, ${reference}, ${amountAud}, ${isAbsorbed},
                ${context.clock.now()})
        ON CONFLICT (resource_id, cause) DO NOTHING
        RETURNING ${COLUMNS}`,
  );
}

export function selectCorrection(context, correctionId) {
  return queryRow(context, sql`SELECT ${COLUMNS} FROM corrections WHERE id = ${correctionId}`);
}

export function selectResourceCorrection(context, { resourceId, cause }) {
  return queryRow(
    context,
    sql`SELECT ${COLUMNS} FROM corrections WHERE resource_id = ${resourceId} AND cause = ${cause}`,
  );
}
