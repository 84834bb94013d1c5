import { formatAmount } from '../../../utils/amounts.js';
import { findFunding } from '../../funding/fundings/service.js';
import { formatOperatorTransfer } from '../../sending/transfers/responses.js';
import { listTransfersById } from '../../sending/transfers/service.js';
import { selectNewestEvidenceIds } from './repository.js';
import { escalateCase, recordReportNumber } from './suspiciousMatters.js';

const MAXIMUM_EVIDENCE_COUNT = 50;

const TRANSFER_PATTERN = {
  queue: 'monitoring',
  loadSubject: loadTransferEvidence,
  outcomes: { no_concern: null, escalated: escalateCase },
};

export const monitoringCaseTypes = {
  split_transfers: TRANSFER_PATTERN,
  shared_account: TRANSFER_PATTERN,
  first_week_card_money: TRANSFER_PATTERN,
  declined_cards: { ...TRANSFER_PATTERN, loadSubject: loadDeclineEvidence },
  suspicious_matter: {
    queue: 'suspicious_matters',
    outcomes: { not_reported: null, reported: recordReportNumber },
  },
};

async function loadTransferEvidence(context, _subjectId, staffCase) {
  const transfers = await listTransfersById(context, await listEvidenceIds(context, staffCase));
  const now = context.clock.now();
  return { transfers: transfers.map((transfer) => formatOperatorTransfer(transfer, now)) };
}

async function loadDeclineEvidence(context, _subjectId, staffCase) {
  const declines = [];
  for (const id of await listEvidenceIds(context, staffCase)) {
    const { reference, amountAud, failureReason, createdAt } = await findFunding(context, id);
    declines.push({
      id,
      reference,
      amountAud: formatAmount(amountAud, 'AUD'),
      failureReason,
      createdAt,
    });
  }
  return { declines };
}

function listEvidenceIds(context, { id: caseId }) {
  return selectNewestEvidenceIds(context, { caseId, rowLimit: MAXIMUM_EVIDENCE_COUNT });
}
