import { queryRow, queryRows, sql } from '../../src/db/sql.js';
import { findLedgerDifferences } from '../../src/modules/core/ledger/verification.js';

const TABLES = {
  transfers: sql`transfers`,
  fundings: sql`fundings`,
  trades: sql`trades`,
  vault_moves: sql`vault_moves`,
};

/** Counts the transfers and fundings that have no final status. */
export async function countUnsettled(context) {
  const { count } = await queryRow(
    context,
    sql`SELECT (SELECT count(*) FROM transfers WHERE status IN ('processing', 'flagged'))
             + (SELECT count(*) FROM fundings WHERE status <> 'succeeded') AS count`,
  );
  return count;
}

export async function getSlowestTransferSeconds(context) {
  const { seconds } = await queryRow(
    context,
    sql`SELECT ceil(extract(epoch FROM max(updated_at - created_at)))::integer AS seconds
        FROM transfers`,
  );
  return seconds;
}

/** Returns one message for each broken guarantee. */
export async function findViolations(context, { acknowledgedIds, paidPayouts }) {
  const violations = [];
  for (const [name, table] of Object.entries(TABLES)) {
    const storedIds = await selectIds(context, sql`SELECT id FROM ${table}`);
    for (const id of findMismatchedIds(acknowledgedIds[name], storedIds)) {
      violations.push(`${name} ${id} was not both acknowledged and stored exactly once`);
    }
  }

  const paidOutIds = await selectIds(
    context,
    sql`SELECT id FROM transfers WHERE status = 'paid_out' AND to_user_id IS NULL`,
  );
  for (const id of findMismatchedIds(
    paidPayouts.map(({ payoutId }) => payoutId),
    paidOutIds,
  )) {
    violations.push(`Transfer ${id} was not both paid once by the provider and marked paid_out`);
  }

  const unsettledCount = await countUnsettled(context);
  if (unsettledCount > 0) violations.push(`${unsettledCount} transfers or fundings never settled`);

  for (const difference of await findLedgerDifferences(context)) {
    violations.push(`Ledger difference: ${JSON.stringify(difference)}`);
  }
  return violations;
}

async function selectIds(context, statement) {
  return (await queryRows(context, statement)).map((row) => row.id);
}

/** Returns the IDs that do not occur exactly once in each list. `storedIds` has no duplicates. */
function findMismatchedIds(reportedIds, storedIds) {
  const unmatchedStoredIds = new Set(storedIds);
  const unmatchedReportedIds = reportedIds.filter((id) => !unmatchedStoredIds.delete(id));
  return [...unmatchedReportedIds, ...unmatchedStoredIds];
}
