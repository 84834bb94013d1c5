import { afterEach, describe, expect, it, vi } from 'vitest';
import { claimJobs } from '../../src/jobs/queue.js';
import { ADVANCE_PAYOUT_JOB } from '../../src/modules/sending/transfers/settlement.js';
import { freezeAccount } from '../support/accounts.js';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { startTestServer } from '../support/testServer.js';
import { createRecipient, getTransfer, sendTransfer } from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';

const { context, clock, gateways, createApprovedUser, createOperator, runJobs } =
  await startTestServer();

async function createTransfer(recipientFields) {
  const sender = await createApprovedUser({ balances: { AUD: '100' } });
  const { id: recipientId } = await createRecipient(sender, recipientFields);
  const transfer = await sendTransfer(sender, { recipientId, sendAud: '100' });
  return { sender, transfer, operator: await createOperator() };
}

async function createStuckTransfer(payoutOutcome = 'timeout', recipientFields = {}) {
  const parties = await createTransfer(recipientFields);
  gateways.payout.setOutcome(payoutOutcome);
  await runJobs();
  clock.advanceBy({ minutes: 15 });
  return parties;
}

function requestResolution({ operator, transfer }, outcome) {
  const resolution = { outcome, reason: 'Confirmed by phone' };
  return operator.post(`/operator/transfers/${transfer.id}/resolve`, resolution);
}

function requestRecheck({ operator, transfer }) {
  return operator.post(`/operator/transfers/${transfer.id}/recheck`);
}

function countSubmissions({ id }) {
  return gateways.payout.listSubmissions().filter(({ payoutId }) => payoutId === id).length;
}

afterEach(() => vi.restoreAllMocks());

describe('a stuck payout', () => {
  it("shows staff the provider's last response", async () => {
    const { operator, transfer } = await createStuckTransfer();

    const { body } = await operator.get(`/operator/transfers/${transfer.id}`);

    expect(body.providerResponse).toMatchObject({
      status: 'no_response',
      detail: expect.stringContaining('timed out'),
    });
  });

  it.each([
    ['paid_out', '0.00'],
    ['refunded', '100.00'],
  ])('is resolved as %s, which leaves AUD %s and closes its case', async (outcome, available) => {
    const stuck = await createStuckTransfer();
    const { operator, sender } = stuck;
    expect(await listCases(operator, sender)).toMatchObject([{ type: 'stuck_payout' }]);

    const { body } = await requestResolution(stuck, outcome).expect(200);

    expect(body.status).toBe(outcome);
    expect(await getWallet(sender, 'AUD')).toMatchObject({ available, locked: '0.00' });
    expect(await listCases(operator, sender)).toMatchObject([
      { outcome, closedByEmail: operator.email },
    ]);
  });

  it('is resolved only once', async () => {
    const stuck = await createStuckTransfer();

    const responses = await Promise.all(
      ['paid_out', 'refunded'].map((outcome) => requestResolution(stuck, outcome)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('has its case closed when the provider confirms it', async () => {
    const { operator, sender } = await createStuckTransfer();
    await listCases(operator, sender);
    gateways.payout.setOutcome('paid_out');

    await runJobs();

    expect(await listCases(operator, sender)).toMatchObject([
      { outcome: 'paid_out', closedByEmail: null },
    ]);
  });

  it('is rechecked with the provider while a worker has leased it', async () => {
    const stuck = await createStuckTransfer();
    await claimJobs(context, { names: [ADVANCE_PAYOUT_JOB], rowLimit: 100 });
    gateways.payout.setOutcome('paid_out');

    expect((await requestRecheck(stuck)).body.status).toBe('paid_out');
  });
});

describe('a resolved payout', () => {
  it.each([
    ['refunded', 'paid_out', ['contradicted_payout']],
    ['paid_out', 'failed', ['contradicted_payout']],
    ['refunded', 'failed', []],
    ['paid_out', 'paid_out', []],
  ])(
    'that is %s, and later %s at the provider, has the cases %j',
    async (outcome, payoutOutcome, expectedTypes) => {
      const stuck = await createStuckTransfer();
      const { operator, sender, transfer } = stuck;
      await requestResolution(stuck, outcome).expect(200);
      await runJobs();
      gateways.payout.setOutcome(payoutOutcome);

      await runJobs();

      expect((await listCases(operator, sender)).map(({ type }) => type)).toEqual(expectedTypes);
      expect((await getTransfer(sender, transfer)).status).toBe(outcome);
    },
  );
});

describe('a refused payout', () => {
  it('is sent again by a recheck, and then followed to its end', async () => {
    const refused = await createTransfer();
    const { operator, sender, transfer } = refused;
    const refusal = Object.assign(new Error('insufficientFunds'), { isRefusal: true });
    vi.spyOn(gateways.payout, 'submit').mockRejectedValue(refusal);
    gateways.payout.setOutcome('pending');
    await runJobs();
    vi.restoreAllMocks();

    await requestRecheck(refused).expect(200);
    gateways.payout.setOutcome('paid_out');
    await runJobs();

    expect((await getTransfer(sender, transfer)).status).toBe('paid_out');
    expect(await listCases(operator, sender)).toMatchObject([
      { type: 'refused_payout', status: 'closed' },
    ]);
  });
});

describe('a cash pickup', () => {
  it('goes to staff after 30 days, and is refunded as not collected', async () => {
    const { operator, sender, transfer } = await createStuckTransfer('pending', { method: 'cash' });
    clock.advanceBy({ days: 29 });
    expect(await listCases(operator, sender)).toEqual([]);

    clock.advanceBy({ days: 1 });
    const reviewer = await createOperator();
    const [staffCase] = await listCases(reviewer, sender);
    await requestCaseResolution(reviewer, staffCase, 'refunded').expect(200);

    expect(staffCase.type).toBe('uncollected_cash');
    const { body } = await reviewer.get(`/operator/transfers/${transfer.id}`);
    expect(body).toMatchObject({ failureCause: 'not_collected', collectionCode: null });
  });

  it('is no longer stuck once it has a code', async () => {
    const { operator, sender } = await createStuckTransfer('timeout', { method: 'cash' });
    await listCases(operator, sender);
    gateways.payout.setOutcome('pending');

    await runJobs();

    expect(await listCases(operator, sender)).toMatchObject([
      { type: 'stuck_payout', status: 'closed' },
    ]);
  });
});

describe('the payout of a frozen sender', () => {
  async function createHeldTransfer() {
    const parties = await createTransfer();
    await freezeAccount(context, parties.sender);
    await runJobs();
    return parties;
  }

  it('is held until the account is unfrozen', async () => {
    const { operator, sender, transfer } = await createHeldTransfer();
    expect(countSubmissions(transfer)).toBe(0);

    await operator.post(`/operator/customers/${sender.id}/unfreeze`).expect(200);
    await runJobs();

    expect(await listCases(operator, sender)).toMatchObject([
      { type: 'held_payout', outcome: 'paid_out' },
    ]);
  });

  it('can be refunded from its case', async () => {
    const { operator, sender } = await createHeldTransfer();
    const [staffCase] = await listCases(operator, sender);

    await requestCaseResolution(operator, staffCase, 'refunded').expect(200);

    expect(await getWallet(sender, 'AUD')).toMatchObject({ available: '100.00', locked: '0.00' });
  });

  it('still settles if the provider already has it', async () => {
    const { sender, transfer } = await createStuckTransfer('pending');
    await freezeAccount(context, sender);
    gateways.payout.setOutcome('paid_out');

    await runJobs();

    expect((await getTransfer(sender, transfer)).status).toBe('paid_out');
  });
});
