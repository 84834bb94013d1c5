import { createFunding } from '../support/fundings.js';

export function createChargebackSteps({ gateways, runJobs }) {
  async function payByCard(user, amountAud) {
    const funding = await createFunding(user, amountAud);
    gateways.funding.approvePayment(funding.processorRef);
    await runJobs();
    return funding;
  }

  function setDisputeStatus({ processorRef }, status) {
    gateways.funding.disputePayment(processorRef, status);
    return runJobs();
  }

  return { payByCard, setDisputeStatus };
}
