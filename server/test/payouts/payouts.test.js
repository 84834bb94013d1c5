import { afterEach, describe, expect, it, vi } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { claimJobs } from '../../src/jobs/queue.js';
import { advancePayout } from '../../src/modules/sending/transfers/payouts.js';
import { ADVANCE_PAYOUT_JOB } from '../../src/modules/sending/transfers/settlement.js';
import { startTestServer } from '../support/testServer.js';
import { createRecipient, getTransfer, listStatuses, sendTransfer } from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';

const { context, clock, gateways, createApprovedUser, runJobs } = await startTestServer();

async function createProcessingTransfer(recipientFields) {
  const sender = await createApprovedUser({ legalName: 'Amina Otieno', balances: { AUD: '200' } });
  const { id: recipientId } = await createRecipient(sender, recipientFields);
  return { sender, transfer: await sendTransfer(sender, { recipientId, sendAud: '100' }) };
}

async function getStatus(sender, transfer) {
  return (await getTransfer(sender, transfer)).status;
}

function listSubmissions(transfer) {
  return gateways.payout.listSubmissions().filter(({ payoutId }) => payoutId === transfer.id);
}

afterEach(() => vi.restoreAllMocks());

describe('a successful payout', () => {
  it('ends the timeline at paid_out', async () => {
    const { sender, transfer } = await createProcessingTransfer();

    await runJobs();

    const paidTransfer = await getTransfer(sender, transfer);
    expect(listStatuses(paidTransfer)).toEqual(['created', 'processing', 'paid_out']);
  });

  it('spends the locked amount', async () => {
    const { sender } = await createProcessingTransfer();

    await runJobs();

    expect(await getWallet(sender, 'AUD')).toMatchObject({ available: '100.00', locked: '0.00' });
  });

  it('tells the provider the amount, the recipient and the sender', async () => {
    const { transfer } = await createProcessingTransfer();

    await runJobs();

    expect(listSubmissions(transfer)).toMatchObject([
      {
        amount: '8038',
        currency: 'KES',
        isResubmission: false,
        recipient: { accountNumber: '+254712345678' },
        sender: { legalName: 'Amina Otieno', dob: '1990-01-01' },
      },
    ]);
  });

  it('shows the collection code of a cash pickup before it is collected', async () => {
    const { sender, transfer } = await createProcessingTransfer({ method: 'cash' });
    gateways.payout.setOutcome('pending');

    await runJobs();

    expect((await getTransfer(sender, transfer)).collectionCode).toMatch(/^\d{8}$/);
  });

  it('notifies the sender once that the cash is ready, and says where', async () => {
    const { sender, transfer } = await createProcessingTransfer({ method: 'cash' });
    gateways.payout.setOutcome('pending');

    await runJobs();

    expect((await sender.get('/notifications')).body.items).toMatchObject([{ type: 'cash_ready' }]);
    expect((await getTransfer(sender, transfer)).agentNetwork).toBe('Baraka Cash');
  });
});

describe('a failed payout', () => {
  it('acceptance check 5: refunds the full amount, fee included', async () => {
    const { sender, transfer } = await createProcessingTransfer();
    gateways.payout.setOutcome('failed');

    await runJobs();

    const refundedTransfer = await getTransfer(sender, transfer);
    expect(listStatuses(refundedTransfer)).toEqual(['created', 'processing', 'failed', 'refunded']);
    expect(await getWallet(sender, 'AUD')).toMatchObject({ available: '200.00', locked: '0.00' });
  });

  it('tells the sender the cause', async () => {
    const { sender, transfer } = await createProcessingTransfer();
    gateways.payout.setOutcome('failed');

    await runJobs();

    expect((await getTransfer(sender, transfer)).failureCause).toBe('account_unavailable');
  });

  it('notifies the sender once, even with two workers', async () => {
    const { sender, transfer } = await createProcessingTransfer();
    gateways.payout.setOutcome('failed');

    await Promise.all([runJobs(), runJobs()]);

    expect((await sender.get('/notifications')).body.items).toMatchObject([
      { type: 'transfer_refunded', resourceId: transfer.id },
    ]);
  });
});

describe('a payout with an unknown outcome', () => {
  it.each(['pending', 'timeout'])('stays processing after days of %s', async (outcome) => {
    const { sender, transfer } = await createProcessingTransfer();
    gateways.payout.setOutcome(outcome);
    await runJobs();

    clock.advanceBy({ days: 7 });
    await runJobs();

    expect(await getStatus(sender, transfer)).toBe('processing');
  });

  it('is paid once when the provider pays and then times out', async () => {
    const { sender, transfer } = await createProcessingTransfer();
    gateways.payout.dropNextResponse();

    await runQueuedJobs(context);
    expect(await getStatus(sender, transfer)).toBe('processing');

    await runJobs();
    expect(await getStatus(sender, transfer)).toBe('paid_out');
    expect(listSubmissions(transfer)).toHaveLength(1);
  });

  it('is resubmitted under the same ID when the provider never received it', async () => {
    const { transfer } = await createProcessingTransfer();
    vi.spyOn(gateways.payout, 'submit').mockRejectedValueOnce(new Error('Connection refused'));

    await runJobs();

    expect(listSubmissions(transfer)).toMatchObject([{ isResubmission: true }]);
  });

  it('is taken over once the lease of a killed worker ends', async () => {
    const { sender, transfer } = await createProcessingTransfer();
    const leasedUntil = new Date(clock.now().getTime() + context.config.jobLeaseMs);
    await claimJobs(context, { names: [ADVANCE_PAYOUT_JOB], rowLimit: 100 });

    await runJobs();
    expect(await getStatus(sender, transfer)).toBe('processing');

    clock.freezeAt(leasedUntil);
    await runJobs();
    expect(await getStatus(sender, transfer)).toBe('paid_out');
  });

  it('is not refunded on a rejection that arrives after another worker resubmitted it', async () => {
    const { sender, transfer } = await createProcessingTransfer();
    gateways.payout.setOutcome('pending');
    vi.spyOn(gateways.payout, 'submit').mockImplementationOnce(async () => {
      clock.advanceBy({ minutes: 1 });
      await advancePayout(context, transfer.id);
      return { status: 'failed', failureReason: 'Rejected' };
    });

    await runQueuedJobs(context);

    expect(await getStatus(sender, transfer)).toBe('processing');
  });
});
