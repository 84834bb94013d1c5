import { stringify } from 'csv-stringify/sync';
import { toSinglePage } from '../../../db/paging.js';
import { addCalendarDays, getStartOfSydneyDate } from '../../../utils/dates.js';
import { findFirstActivity, listEventsByTime } from '../../core/activity/service.js';
import { listFundingReferences } from '../../funding/fundings/service.js';
import { listTransferTerms } from '../../sending/transfers/service.js';
import { getFinancialYear, getFinancialYearDates } from './financialYears.js';
import { COLUMN_LABELS } from './labels.js';
import { toStatementRecord, UNPAID_STATUSES } from './records.js';

export const STATEMENT_BATCH_SIZE = 500;

const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  // Some spreadsheets also split at semicolons.
  quoted_match: ';',
};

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

/** Yields the CSV text in batches, so that memory use does not depend on the number of events. */
export async function* generateStatementCsv(context, { userId, language, financialYear }) {
  const columns = Object.entries(COLUMN_LABELS).map(([key, label]) => ({
    key,
    header: label[language],
  }));
  const options = { ...CSV_OPTIONS, columns };

  // Excel reads the file as UTF-8 only if it starts with a byte order mark.
  yield stringify([], { ...options, header: true, bom: true });
  for await (const events of readEventBatches(context, { userId, financialYear })) {
    const records = events.map((event) => toStatementRecord(event, language));
    yield stringify(records, options);
  }
}

async function* readEventBatches(context, { userId, financialYear }) {
  const { startDate, endDate } = getFinancialYearDates(financialYear);
  const before = getStartOfSydneyDate(addCalendarDays(endDate, 1));
  const rowLimit = STATEMENT_BATCH_SIZE;

  let after = { occurredAt: getStartOfSydneyDate(startDate), sequence: 0, isRefund: false };
  while (true) {
    const events = await listEventsByTime(context, { userId, after, before, rowLimit });
    yield addReferences(context, events);
    if (events.length < rowLimit) return;
    after = events.at(-1);
  }
}

/** Adds `reference` to each transfer and top-up, and `feeAud` to a sent transfer that was not refunded. */
async function addReferences(context, events) {
  const listIds = (type) =>
    events.filter((event) => event.type === type).map(({ resourceId }) => resourceId);
  const resources = [
    ...(await listTransferTerms(context, listIds('transfer'))),
    ...(await listFundingReferences(context, listIds('funding'))),
  ];
  const resourcesById = new Map(resources.map((resource) => [resource.id, resource]));

  return events.map((event) => {
    const { reference, feeAud } = resourcesById.get(event.resourceId) ?? {};
    const isFeePaid =
      event.direction === 'out' && !['refunded', ...UNPAID_STATUSES].includes(event.status);
    return { ...event, reference, feeAud: isFeePaid ? feeAud : undefined };
  });
}
