import { listRefunds, refundToCards } from '../../src/modules/funding/refunds/service.js';
import { withUserLock } from '../../src/modules/identity/users/service.js';
import { Big } from '../../src/utils/amounts.js';

export async function createFunding(user, amountAud = '200') {
  const { body } = await user.post('/fundings', { amountAud }).expect(201);
  return body;
}

export async function getFunding(user, fundingId) {
  const { body } = await user.get(`/fundings/${fundingId}`).expect(200);
  return body;
}

/** Creates a customer with a pending funding of AUD 200. */
export async function startCheckout({ createUser }) {
  const user = await createUser();
  const { id, processorRef } = await createFunding(user, '200');
  return { user, id, processorRef };
}

/** Credits AUD 10 by card, and returns its pending refund. */
export async function createCardRefund(user, { context, gateways, runJobs }) {
  gateways.funding.approvePayment((await createFunding(user, '10')).processorRef);
  await runJobs();
  await withUserLock(context, user.id, (transaction) =>
    refundToCards(transaction, { userId: user.id, amountAud: new Big('10') }),
  );
  return (await listRefunds(context, { userId: user.id, status: 'pending' }))[0];
}
