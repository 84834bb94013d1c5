import { withTransaction } from '../../../db/transaction.js';
import { formatAmount } from '../../../utils/amounts.js';
import { lockOpenCase, openOrLockCase, updateCaseDetails } from '../../core/cases/service.js';
import { findFunding } from '../../funding/fundings/service.js';
import { findTransfer } from '../../sending/transfers/service.js';
import {
  loadDeclinedCards,
  loadFirstWeekCardMoney,
  loadSharedAccount,
  loadSplitTransfers,
} from './patterns.js';
import { insertEvidence, selectEvidenceSummary, selectRecordedIds } from './repository.js';

export async function monitorTransfer(context, transferId) {
  const transfer = await findTransfer(context, transferId);
  for (const loadPattern of [loadSplitTransfers, loadSharedAccount, loadFirstWeekCardMoney]) {
    await checkPattern(context, await loadPattern(context, transfer));
  }
}

export async function monitorDecline(context, fundingId) {
  const funding = await findFunding(context, fundingId);
  await checkPattern(context, await loadDeclinedCards(context, funding));
}

/** New evidence joins the open case. Once that is closed, only new evidence can open another. */
async function checkPattern(context, pattern) {
  if (!pattern?.isMatch(pattern.evidence)) return;

  const newEvidence = await listNewEvidence(context, pattern);
  if (newEvidence.length === 0) return;

  await withTransaction(context, async (transaction) => {
    const staffCase =
      (await lockOpenCase(transaction, pattern)) ??
      (pattern.isMatch(newEvidence) && (await openOrLockCase(transaction, pattern)));
    if (staffCase) await addEvidence(transaction, staffCase, newEvidence, pattern.details);
  });
}

async function listNewEvidence(context, { type, evidence }) {
  const resourceIds = evidence.map(({ id }) => id);
  const recordedIds = await selectRecordedIds(context, { type, resourceIds });
  return evidence.filter(({ id }) => !recordedIds.has(id));
}

async function addEvidence(transaction, staffCase, evidence, details) {
  await insertEvidence(transaction, staffCase, evidence);
  const { count, totalAud } = await selectEvidenceSummary(transaction, staffCase.id);
  const amountAud = formatAmount(totalAud, 'AUD');
  await updateCaseDetails(transaction, staffCase.id, { ...details, count, amountAud });
}
