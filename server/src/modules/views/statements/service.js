import { toSinglePage } from '../../../db/paging.js';
import { translateColumns } from '../../../utils/csv.js';
import { findFirstActivity, listEventsByTime } from '../../core/activity/service.js';
import { listTransferFees } from '../../sending/transfers/service.js';
import {
  getFinancialYear,
  getFinancialYearDates,
  getFinancialYearTimes,
} from './financialYears.js';
import { COLUMN_LABELS } from './labels.js';
import { toStatementRecord, UNPAID_STATUSES } from './records.js';

export const STATEMENT_BATCH_SIZE = 500;

/** Lists every financial year from the current one back to that of the user's first event. */
export async function listStatements(context, userId) {
  const firstActivity = await findFirstActivity(context, userId);
  if (!firstActivity) return toSinglePage([]);

  const currentYear = getFinancialYear(context.clock.now());
  const yearCount = currentYear - getFinancialYear(firstActivity.createdAt) + 1;
  return toSinglePage(
    Array.from({ length: yearCount }, (_, index) => ({
      financialYear: currentYear - index,
      ...getFinancialYearDates(currentYear - index),
      isCurrent: index === 0,
    })),
  );
}

/** Returns the statement for sendCsv. Its memory use does not depend on the number of events. */
export function createStatementCsv(context, { userId, language, financialYear }) {
  return {
    fileName: `boab-statement-${financialYear - 1}-${financialYear}.csv`,
    columns: translateColumns(COLUMN_LABELS, language),
    batches: readRecordBatches(context, { userId, language, financialYear }),
  };
}

async function* readRecordBatches(context, { userId, language, financialYear }) {
  const { since, before } = getFinancialYearTimes(financialYear);
  const rowLimit = STATEMENT_BATCH_SIZE;

  let after = { occurredAt: since, sequence: 0, isRefund: false };
  while (true) {
    const events = await listEventsByTime(context, { userId, after, before, rowLimit });
    yield (await addFees(context, events)).map((event) => toStatementRecord(event, language));
    if (events.length < rowLimit) return;
    after = events.at(-1);
  }
}

/** Adds `feeAud` to each sent transfer that was paid for and not refunded. */
async function addFees(context, events) {
  const transferIds = events
    .filter(
      (event) =>
        event.type === 'transfer' &&
        event.direction === 'out' &&
        !['refunded', ...UNPAID_STATUSES].includes(event.status),
    )
    .map(({ resourceId }) => resourceId);
  const transfers = await listTransferFees(context, transferIds);
  const feesById = new Map(transfers.map(({ id, feeAud }) => [id, feeAud]));

  return events.map((event) => ({ ...event, feeAud: feesById.get(event.resourceId) }));
}
