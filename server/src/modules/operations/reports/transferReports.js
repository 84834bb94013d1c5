import { readPage } from '../../../db/paging.js';
import { withTransaction } from '../../../db/transaction.js';
import { createCommonError } from '../../../errors.js';
import { formatAmount, sumField } from '../../../utils/amounts.js';
import { addSydneyBusinessDays, getSydneyDate } from '../../../utils/dates.js';
import { decryptText, deriveKey, encryptText } from '../../../utils/secrets.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { listIdentityDocuments } from '../../identity/kyc/reviewService.js';
import { listRecipientsById } from '../../sending/recipients/service.js';
import { listUnreportedTransfers, markTransfersReported } from '../../sending/transfers/service.js';
import { createReportError } from './errors.js';
import { insertReport, selectReports, selectReportWithFile } from './repository.js';
import { formatReport, formatUnreportedTransfer } from './responses.js';
import { formatTransferCsv } from './transferRecords.js';

const DUE_BUSINESS_DAY_COUNT = 10;
const MAXIMUM_TRANSFER_COUNT = 1000;

const getFileKey = ({ config }) => deriveKey(config.documentEncryptionKey, 'transfer_reports');

export function getUnreportedPage(context, pageQuery) {
  const today = getSydneyDate(context.clock.now());
  return readPage(
    pageQuery,
    (range) => loadUnreportedTransfers(context, range),
    (transfer) => formatUnreportedTransfer(transfer, today),
  );
}

export function listReports(context, pageQuery) {
  return readPage(pageQuery, (range) => selectReports(context, range), formatReport);
}

/** Stores the file of the oldest unreported transfers, and takes them off the list. */
export function createReport(context, operatorId) {
  return withTransaction(context, async (transaction) => {
    const range = { afterSequence: 0, rowLimit: MAXIMUM_TRANSFER_COUNT };
    const transfers = await loadUnreportedTransfers(transaction, range);
    if (transfers.length === 0) throw createReportError('nothing_to_report');

    const report = await storeReport(transaction, { operatorId, transfers });
    const transferIds = transfers.map(({ id }) => id);
    const rowCount = await markTransfersReported(transaction, { transferIds, reportId: report.id });
    // A concurrent export has committed first.
    if (rowCount < transfers.length) throw createReportError('nothing_to_report');

    await auditReport(transaction, report, { operatorId, action: 'report_created' });
    return formatReport(report);
  });
}

export async function exportReport(context, { operatorId, reportId }) {
  const report = await selectReportWithFile(context, reportId);
  if (!report) throw createCommonError('not_found');

  await auditReport(context, report, { operatorId, action: 'report_downloaded' });
  return {
    fileName: `boab-transfers-${report.number}.csv`,
    csv: decryptText(getFileKey(context), report.encryptedCsv),
  };
}

async function storeReport(transaction, { operatorId, transfers }) {
  const senderIds = transfers.map(({ userId }) => userId);
  const csv = formatTransferCsv(transfers, await listIdentityDocuments(transaction, senderIds));
  return insertReport(transaction, {
    operatorId,
    transferCount: transfers.length,
    totalAud: sumField(transfers, 'sendAud'),
    encryptedCsv: encryptText(getFileKey(transaction), csv),
  });
}

async function loadUnreportedTransfers(context, range) {
  const transfers = await listUnreportedTransfers(context, range);
  const recipientIds = transfers.map(({ recipientId }) => recipientId);
  const recipients = await listRecipientsById(context, recipientIds);
  const recipientsById = new Map(recipients.map((recipient) => [recipient.id, recipient]));

  return transfers.map((transfer) => ({
    ...transfer,
    ...getReportDates(transfer),
    recipient: completeRecipient(transfer.recipient, recipientsById.get(transfer.recipientId)),
  }));
}

function getReportDates({ timeline }) {
  const sentAt = new Date(timeline.findLast(({ status }) => status === 'processing').createdAt);
  return { sentAt, dueDate: getSydneyDate(addSydneyBusinessDays(sentAt, DUE_BUSINESS_DAY_COUNT)) };
}

/** The sender can add a missing town or purpose after the transfer, by editing its recipient. */
function completeRecipient(snapshot, savedRecipient) {
  const fallback = savedRecipient?.accountNumber === snapshot.accountNumber ? savedRecipient : {};
  return {
    ...snapshot,
    town: snapshot.town ?? fallback.town ?? null,
    purpose: snapshot.purpose ?? fallback.purpose ?? null,
  };
}

function auditReport(context, { id, number, transferCount, totalAud }, auditEntry) {
  const details = { number, count: transferCount, amountAud: formatAmount(totalAud, 'AUD') };
  return recordAuditEntry(context, { ...auditEntry, resourceId: id, details });
}
