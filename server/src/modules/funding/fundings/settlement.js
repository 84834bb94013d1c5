import { addMinutes } from 'date-fns/addMinutes';
import { formatAmount } from '../../../utils/amounts.js';
import { isExpired } from '../../../utils/dates.js';
import { updateActivityStatus } from '../../core/activity/service.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../core/ledger/accounts.js';
import { postToLedger } from '../../core/ledger/postings.js';
import { withUserLock } from '../../identity/users/service.js';
import { fundingLifecycle } from './lifecycle.js';
import { selectFunding, updateFundingStatus } from './repository.js';
import { CHECKOUT_TTL_MINUTES } from './rules.js';
import { ensureCheckout } from './service.js';

/** Reads the processor's status of a funding, and settles it if the payment has ended. */
export async function advanceFunding(context, fundingId) {
  const funding = await selectFunding(context, fundingId);
  if (!fundingLifecycle.isOpen(funding.status)) return { isPending: false };

  const outcome = await readOutcome(context, await ensureCheckout(context, funding));
  const isPending = outcome.status === 'pending';
  if (!isPending) await settleFunding(context, funding, outcome);
  return { isPending };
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
    const funding = await selectFunding(transaction, fundingId);
    if (!fundingLifecycle.isOpen(funding.status)) return;
    fundingLifecycle.assertTransition(funding.status, status);

    await updateFundingStatus(transaction, { fundingId, status, failureReason });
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
