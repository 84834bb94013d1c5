import { runQueuedJobs } from '../../dev/runJobs.js';
import { executeStatement, sql } from '../../src/db/sql.js';
import { createCardFundedUser } from '../support/closure.js';

/** Returns the steps of a card refund on `server`. */
export function createCardRefundSteps(server) {
  const { context, gateways } = server;

  const requestRefund = (user) => user.post('/fundings/refunds');

  /** Returns the refunds that the processor has received, in the order of their fundings. */
  function listProcessorRefunds({ processorRefs }) {
    return processorRefs.flatMap((processorRef) =>
      gateways.funding.listRefunds().filter((refund) => refund.processorRef === processorRef),
    );
  }

  function setKycStatus(user, kycStatus) {
    return executeStatement(
      context,
      sql`UPDATE users SET kyc_status = ${kycStatus} WHERE id = ${user.id}`,
    );
  }

  /** Requests the refund of one funding of AUD 50, to which the processor responds with `outcome`. */
  async function refundWithOutcome(outcome) {
    const user = await createCardFundedUser(server, ['50']);
    gateways.funding.setRefundOutcome(outcome);
    await requestRefund(user).expect(200);
    await runQueuedJobs(context);
    return user;
  }

  return { requestRefund, listProcessorRefunds, setKycStatus, refundWithOutcome };
}
