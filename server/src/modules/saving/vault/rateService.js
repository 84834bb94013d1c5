import { toSinglePage } from '../../../db/paging.js';
import { withTransaction } from '../../../db/transaction.js';
import { getSydneyDate } from '../../../utils/dates.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { createVaultError } from './errors.js';
import { deleteRate, selectRatesFrom, upsertRate } from './rateRepository.js';
import { formatRate } from './responses.js';

export async function listInterestRates(context) {
  const businessDate = getSydneyDate(context.clock.now());
  const rates = await selectRatesFrom(context, businessDate);
  return { ...toSinglePage(rates.map(formatRate)), businessDate };
}

/**
 * Sets the APR of `asset` from `effectiveFrom`. It replaces a rate that starts on the same date, and
 * the scheduled rate that starts on `previousEffectiveFrom`.
 */
export function setInterestRate(context, { operatorId, previousEffectiveFrom, ...request }) {
  const today = getSydneyDate(context.clock.now());
  const { asset, aprPct, effectiveFrom = today } = request;
  if (effectiveFrom < today) throw createVaultError('effective_date_in_past');

  return withTransaction(context, async (transaction) => {
    if (previousEffectiveFrom && previousEffectiveFrom !== effectiveFrom) {
      await unscheduleRate(transaction, {
        operatorId,
        asset,
        effectiveFrom: previousEffectiveFrom,
      });
    }
    const rate = await upsertRate(transaction, { asset, aprPct, effectiveFrom });
    await auditRate(transaction, { operatorId, action: 'interest_rate_set', rate });
    return formatRate(rate);
  });
}

export function deleteScheduledRate(context, request) {
  return withTransaction(context, (transaction) => unscheduleRate(transaction, request));
}

/** Succeeds if no such rate exists, so that a request can be repeated after a lost response. */
async function unscheduleRate(transaction, { operatorId, asset, effectiveFrom }) {
  if (effectiveFrom <= getSydneyDate(transaction.clock.now())) {
    throw createVaultError('interest_rate_started');
  }
  const rate = await deleteRate(transaction, { asset, effectiveFrom });
  if (rate) await auditRate(transaction, { operatorId, action: 'interest_rate_deleted', rate });
}

function auditRate(transaction, { rate, ...entry }) {
  return recordAuditEntry(transaction, {
    ...entry,
    resourceId: rate.asset,
    details: formatRate(rate),
  });
}
