import { addMinutes } from 'date-fns/addMinutes';
import { processInBatches } from '../../../jobs/batches.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { formatAmount } from '../../../utils/amounts.js';
import { isExpired } from '../../../utils/dates.js';
import { updateActivityStatus } from '../../core/activity/repository.js';
import { withUserLock } from '../../identity/users/service.js';
import { selectPendingFundings, updatePendingFunding } from './repository.js';
import { CHECKOUT_TTL_MINUTES } from './rules.js';
import { ensureCheckout } from './service.js';

/** Reads the processor's status of every pending funding, and settles those that have ended. */
export function pollPendingFundings(context) {
  return processInBatches(
    context,
    (range) => selectPendingFundings(context, range),
    (funding) => pollFunding(context, funding),
  );
}

async function pollFunding(context, pendingFunding) {
  const funding = await ensureCheckout(context, pendingFunding);
  const outcome = await readOutcome(context, funding);
  if (outcome.status !== 'pending') await settleFunding(context, funding, outcome);
}

// The status is read after the cancellation, because the customer may have paid just before it.
async function readOutcome({ gateways, clock }, { processorRef, amountAud, createdAt }) {
  const readStatus = () =>
    gateways.funding.getStatus({ processorRef, amountAud: formatAmount(amountAud, 'AUD') });

  const outcome = await readStatus();
  const isAbandoned = isExpired(addMinutes(createdAt, CHECKOUT_TTL_MINUTES), clock.now());
  if (outcome.status !== 'pending' || !isAbandoned) return outcome;

  await gateways.funding.cancel({ processorRef });
  return readStatus();
}

function settleFunding(context, { id: fundingId, userId, amountAud }, { status, failureReason }) {
  return withUserLock(context, userId, async (transaction) => {
    const wasPending = await updatePendingFunding(transaction, {
      fundingId,
      status,
      failureReason,
    });
    if (!wasPending) return;

    await updateActivityStatus(transaction, { resourceId: fundingId, direction: 'in', status });
    if (status === 'succeeded') await creditWallet(transaction, { fundingId, userId, amountAud });
  });
}

function creditWallet(context, { fundingId, userId, amountAud }) {
  const movement = {
    from: PLATFORM_ACCOUNTS.funding,
    to: getAvailableAccount(userId),
    currency: 'AUD',
    amount: amountAud,
  };
  return postToLedger(context, [
    { type: 'funding', referenceId: fundingId, movements: [movement] },
  ]);
}
