import { DIGITS, generateCode } from '../../src/utils/randomCodes.js';

export const FAILING_ACCOUNT_NUMBER = '+254700000001';
export const ACCOUNT_NAMES = new Map([
  ['+254700000002', 'Amina Wanjiru'],
  ['+254700000003', 'Joseph Kamau'],
  ['20000002', 'A Otieno'],
  ['20000003', 'Joseph Kamau'],
]);

const FAILURE_REASON = 'The recipient account is closed';
const AGENT_NETWORK = 'Baraka Cash';
const NOT_FOUND = {
  status: 'not_found',
  payoutRef: null,
  failureReason: null,
  collectionCode: null,
};

export function createFakePayoutGateway({ clock, settlementDelayMs = 0 }) {
  const payouts = new Map();
  const submissions = [];
  let outcome = 'paid_out';
  let shouldDropNextResponse = false;

  function isSettlementDue(payout) {
    // The absolute value keeps payouts settling after a test moves the clock backwards.
    return Math.abs(clock.now() - payout.submittedAt) >= settlementDelayMs;
  }

  function settlePayout(payout) {
    const isOutcomeFinal = outcome === 'paid_out' || outcome === 'failed';
    if (payout.status !== 'pending' || !isOutcomeFinal || !isSettlementDue(payout)) return;

    payout.status = payout.recipient.accountNumber === FAILING_ACCOUNT_NUMBER ? 'failed' : outcome;
  }

  async function getStatus({ payoutId }) {
    const payout = payouts.get(payoutId);
    if (payout) settlePayout(payout);

    if (outcome === 'timeout' || shouldDropNextResponse) {
      shouldDropNextResponse = false;
      throw new Error('The payout request timed out');
    }
    return payout ? toPayoutResult(payout) : NOT_FOUND;
  }

  return {
    async submit(submission) {
      submissions.push(submission);
      if (!payouts.has(submission.payoutId)) {
        payouts.set(submission.payoutId, createPayout(submission, clock.now()));
      }
      return getStatus(submission);
    },
    getStatus,
    findAccountName: async ({ accountNumber }) => ACCOUNT_NAMES.get(accountNumber) ?? null,

    listSubmissions: () => [...submissions],
    listPaidPayouts: () => [...payouts.values()].filter(({ status }) => status === 'paid_out'),
    setOutcome(value) {
      outcome = value;
    },
    dropNextResponse() {
      shouldDropNextResponse = true;
    },
  };
}

function createPayout({ payoutId, reference, amount, currency, recipient }, submittedAt) {
  return {
    payoutId,
    reference,
    amount,
    currency,
    recipient,
    submittedAt,
    status: 'pending',
    payoutRef: `PO-${generateCode(10, DIGITS)}`,
    collectionCode: recipient.method === 'cash' ? generateCode(8, DIGITS) : null,
  };
}

function toPayoutResult({ status, payoutRef, collectionCode }) {
  return status === 'failed'
    ? {
        status,
        payoutRef,
        failureReason: FAILURE_REASON,
        failureCause: 'account_unavailable',
        collectionCode: null,
      }
    : {
        status,
        payoutRef,
        failureReason: null,
        collectionCode,
        ...(collectionCode && { agentNetwork: AGENT_NETWORK }),
      };
}
