import { createFunding } from './fundings.js';

export async function listBlockers(user) {
  return (await user.get('/me/closure').expect(200)).body.blockers;
}

export function requestClosingWithdrawal(user, fields) {
  const bankAccount = { bsb: '062-000', accountNumber: '00 123 456' };
  return user.post('/me/closing-withdrawal', { ...bankAccount, ...fields });
}

/** Creates a rejected customer whose wallet was credited with each of `amountsAud` by card. */
export async function createCardFundedUser({ createUser, gateways, runJobs }, amountsAud) {
  const user = await createUser({ kycStatus: 'rejected' });
  const processorRefs = [];
  for (const amountAud of amountsAud) {
    const { processorRef } = await createFunding(user, amountAud);
    gateways.funding.approvePayment(processorRef);
    processorRefs.push(processorRef);
  }
  await runJobs();
  return { ...user, processorRefs };
}
