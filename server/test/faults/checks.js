import { queryRow, queryRows, sql } from '../../src/db/sql.js';
import { isQueued } from '../../src/jobs/runner.js';
import { jobs } from '../../src/modules/jobs.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { findScheduleViolations } from './schedules.js';

// Only a job that moves no money may give up.
const MONEY_JOB_NAMES = jobs
  .filter((job) => isQueued(job) && !job.maximumAttemptCount)
  .map(({ name }) => name);

/** Returns a description of each transfer, funding, deposit, due schedule, hold and money job that has not ended. */
export async function listOpenWork(context) {
  const rows = await queryRows(
    context,
    sql`SELECT 'Transfer ' || id AS description FROM transfers
        WHERE status IN ('created', 'processing', 'flagged')
        UNION ALL SELECT 'Funding ' || id FROM fundings WHERE status <> 'succeeded'
        UNION ALL SELECT 'Schedule ' || id FROM schedules
        WHERE next_run_at < created_at + interval '1 hour'
        UNION ALL SELECT 'Deposit ' || id FROM bank_deposits WHERE status <> 'credited'
        UNION ALL SELECT 'Hold ' || reference_id FROM holds
        UNION ALL SELECT concat_ws(' ', 'Job', name, subject_id) FROM queued_jobs
        WHERE name = ANY (${MONEY_JOB_NAMES})`,
  );
  return rows.map(({ description }) => description);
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
export async function findViolations(
  context,
  { acknowledgedIds, dueSchedules, paidPayouts, unexpectedExits },
) {
  const openWork = await listOpenWork(context);
  const differences = await findLedgerDifferences(context);
  return [
    ...(await findActionViolations(context, acknowledgedIds)),
    ...(await findScheduleViolations(context, dueSchedules)),
    ...(await findPayoutViolations(context, paidPayouts)),
    ...openWork.map((description) => `${description} never ended`),
    ...differences.map((difference) => `Ledger difference: ${JSON.stringify(difference)}`),
    ...unexpectedExits.map((entryPath) => `${entryPath} exited without being killed`),
  ];
}

async function findActionViolations(context, acknowledgedIds) {
  const violations = [];
  for (const [table, ids] of Object.entries(acknowledgedIds)) {
    const idColumn = table === 'bank_deposits' ? 'bank_reference::uuid' : 'id';
    // No request acknowledges a fill, an occurrence or a transfer's payment. A second one has no owner.
    const storedIds = await selectIds(
      context,
      `SELECT ${idColumn} AS id FROM ${table} EXCEPT SELECT trade_id FROM orders WHERE status = 'filled'
       EXCEPT SELECT unnest(ARRAY[funding_id, trade_id]) FROM transfers
       EXCEPT SELECT resource_id FROM schedule_occurrences`,
    );
    for (const id of findMismatchedIds(ids, storedIds)) {
      violations.push(`${table} ${id} was not both acknowledged and stored exactly once`);
    }
  }
  return violations;
}

async function findPayoutViolations(context, paidPayouts) {
  const payoutIds = paidPayouts.map(({ payoutId }) => payoutId);
  const paidOutIds = await selectIds(
    context,
    "SELECT id FROM transfers WHERE status = 'paid_out' AND to_user_id IS NULL",
  );
  return findMismatchedIds(payoutIds, paidOutIds).map(
    (id) => `Transfer ${id} was not both paid once by the provider and marked paid_out`,
  );
}

async function selectIds({ pool }, statement) {
  return (await pool.query(statement)).rows.map((row) => row.id);
}

/** Returns the IDs that do not occur exactly once in each list. `storedIds` has no duplicates. */
function findMismatchedIds(reportedIds, storedIds) {
  const unmatchedStoredIds = new Set(storedIds);
  const unmatchedReportedIds = reportedIds.filter((id) => !unmatchedStoredIds.delete(id));
  return [...unmatchedReportedIds, ...unmatchedStoredIds];
}
