import { getSmallerAmount, sumField, ZERO } from '../../../utils/amounts.js';
import { listActiveChargebacks } from '../chargebacks/service.js';
import { listCreditedFundings } from '../fundings/service.js';
import { selectFundingRefunds } from './repository.js';

export const FUNDING_BATCH_SIZE = 20;

/**
 * Divides `amountAud` between the user's fundings, newest first, as far as they cover it. Returns
 * `{ fundingId, amountAud, wasDeclined }` of each, and reads no older ones than it needs.
 */
export async function planRefunds(context, { userId, amountAud }) {
  const plannedRefunds = [];
  let remainingAud = amountAud;

  for await (const { refundableAud, ...funding } of readRefundableFundings(context, userId)) {
    const refundAud = getSmallerAmount(refundableAud, remainingAud);
    plannedRefunds.push({ ...funding, amountAud: refundAud });
    remainingAud = remainingAud.minus(refundAud);
    if (remainingAud.eq(ZERO)) break;
  }
  return plannedRefunds;
}

/** A funding is refunded at most once, and without what was charged back. */
async function* readRefundableFundings(context, userId) {
  const chargebacks = await listActiveChargebacks(context, userId);
  const range = { beforeSequence: Number.MAX_SAFE_INTEGER, rowLimit: FUNDING_BATCH_SIZE };

  while (true) {
    const fundings = await listCreditedFundings(context, { userId, ...range });
    const refunds = await selectFundingRefunds(
      context,
      fundings.map(({ id }) => id),
    );
    yield* fundings
      .map((funding) => describeFunding(funding, { refunds, chargebacks }))
      .filter(({ refundableAud }) => refundableAud.gt(ZERO));

    if (fundings.length < FUNDING_BATCH_SIZE) return;
    range.beforeSequence = fundings.at(-1).sequence;
  }
}

function describeFunding({ id, amountAud }, { refunds, chargebacks }) {
  const isOwn = ({ fundingId }) => fundingId === id;
  const statuses = refunds.filter(isOwn).map(({ status }) => status);
  const disputedAud = sumField(chargebacks.filter(isOwn), 'amountAud');
  const isRefunded = statuses.some((status) => status !== 'failed');

  return {
    fundingId: id,
    refundableAud: isRefunded ? ZERO : amountAud.minus(disputedAud),
    wasDeclined: statuses.includes('failed'),
  };
}
