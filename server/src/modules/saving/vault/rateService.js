import { toSinglePage } from '../../../db/paging.js';
import { withTransaction } from '../../../db/transaction.js';
import { getSydneyDate } from '../../../utils/dates.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { createVaultError } from './errors.js';
import { selectRatesFrom, upsertRate } from './rateRepository.js';
import { formatRate } from './responses.js';

export async function listInterestRates(context) {
  const businessDate = getSydneyDate(context.clock.now());
  const rates = await selectRatesFrom(context, businessDate);
  return { ...toSinglePage(rates.map(formatRate)), businessDate };
}

/** Sets the APR of `asset` from `effectiveFrom`, replacing a rate that starts on the same date. */
export function setInterestRate(context, { operatorId, asset, aprPct, effectiveFrom }) {
  const today = getSydneyDate(context.clock.now());
  const newRate = { asset, aprPct, effectiveFrom: effectiveFrom ?? today };
  if (newRate.effectiveFrom < today) throw createVaultError('effective_date_in_past');

  return withTransaction(context, async (transaction) => {
    const rate = formatRate(await upsertRate(transaction, newRate));
    await recordAuditEntry(transaction, {
      operatorId,
      action: 'interest_rate_set',
      resourceId: asset,
      details: rate,
    });
    return rate;
  });
}
