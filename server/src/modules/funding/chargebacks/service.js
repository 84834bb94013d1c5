import { createCommonError } from '../../../errors.js';
import { formatAmount, ZERO } from '../../../utils/amounts.js';
import { findDebt } from '../../core/ledger/debts.js';
import { findFunding } from '../fundings/service.js';
import { selectChargeback } from './repository.js';

export { selectActiveChargebacks as listActiveChargebacks } from './repository.js';

export async function getChargeback(context, { userId, chargebackId }) {
  const chargeback = await selectChargeback(context, chargebackId);
  if (chargeback?.userId !== userId) throw createCommonError('not_found');
  return describeChargeback(context, chargeback);
}

export async function getOperatorChargeback(context, chargebackId) {
  const chargeback = await selectChargeback(context, chargebackId);
  const { disputeRef, reason } = chargeback;
  return { ...(await describeChargeback(context, chargeback)), disputeRef, reason };
}

async function describeChargeback(context, chargeback) {
  const { id, userId, fundingId, amountAud, status, createdAt } = chargeback;
  const { reference } = await findFunding(context, fundingId);
  const debt = await findDebt(context, userId);
  return {
    id,
    fundingId,
    reference,
    amountAud: formatAmount(amountAud, 'AUD'),
    owedAud: formatAmount(debt?.amount ?? ZERO, 'AUD'),
    status,
    createdAt,
  };
}
