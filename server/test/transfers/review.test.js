import { describe, expect, it } from 'vitest';
import { queryRows, sql } from '../../src/db/sql.js';
import { freezeAccount } from '../support/accounts.js';
import { startIsolatedServer, startTestServer } from '../support/testServer.js';
import { getTransfer, listStatuses, sendTransfer } from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';

const { context, clock, gateways, createApprovedUser, createOperator, runJobs } =
  await startTestServer();
const operator = await createOperator();

const REFUND_REASON = 'Source of funds is unclear';

async function createFlaggedTransfer(attributes) {
  const sender = await createApprovedUser({ balances: { AUD: '10000' }, ...attributes });
  return { sender, transfer: await sendTransfer(sender, { sendAud: '10000' }) };
}

async function createPendingTransfer() {
  const sender = await createApprovedUser({ balances: { AUD: '100' } });
  const transfer = await sendTransfer(sender, { sendAud: '100' });
  gateways.payout.setOutcome('pending');
  await runJobs();
  return transfer;
}

function requestRelease(transfer, reviewer = operator) {
  return reviewer.post(`/operator/transfers/${transfer.id}/release`);
}

function requestRefund(transfer) {
  return operator.post(`/operator/transfers/${transfer.id}/refund`, { reason: REFUND_REASON });
}

async function listTransferIds(query) {
  const { body } = await operator.get('/operator/transfers').query(query).expect(200);
  return body.items.map((transfer) => transfer.id);
}

describe('a flagged transfer', () => {
  it('acceptance check 6: is in the queue, and moves to processing on release', async () => {
    const { transfer } = await createFlaggedTransfer();
    expect(transfer.status).toBe('flagged');
    expect(await listTransferIds({ status: 'flagged' })).toContain(transfer.id);

    const { body } = await requestRelease(transfer).expect(200);

    expect(body.status).toBe('processing');
    expect(await listTransferIds({ status: 'flagged' })).not.toContain(transfer.id);
  });

  it('is not paid before its release', async () => {
    const { transfer } = await createFlaggedTransfer();

    await runJobs();

    const payoutIds = gateways.payout.listSubmissions().map(({ payoutId }) => payoutId);
    expect(payoutIds).not.toContain(transfer.id);
  });

  it('is paid at its quoted rate after its release', async () => {
    const server = await startIsolatedServer();
    const sender = await server.createApprovedUser({ balances: { AUD: '10000' } });
    const transfer = await sendTransfer(sender, { sendAud: '10000' });
    server.gateways.rate.setCurrencyRate('KES', '80');
    await server.runJobs();

    await requestRelease(transfer, await server.createOperator()).expect(200);
    await server.runJobs();

    expect(server.gateways.payout.listPaidPayouts()).toMatchObject([{ amount: '828626' }]);
  });

  it('returns the whole amount when the operator refunds it', async () => {
    const { sender, transfer } = await createFlaggedTransfer();

    const { body } = await requestRefund(transfer).expect(200);

    expect(listStatuses(body)).toEqual(['created', 'flagged', 'refunded']);
    expect(await getWallet(sender, 'AUD')).toMatchObject({ available: '10000.00', locked: '0.00' });
  });

  it('takes exactly one of two concurrent decisions', async () => {
    const { transfer } = await createFlaggedTransfer();

    const responses = await Promise.all([requestRelease(transfer), requestRefund(transfer)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('shows the flag reason and the refund reason to an operator', async () => {
    const { transfer } = await createFlaggedTransfer();
    await requestRefund(transfer).expect(200);

    const { body } = await operator.get(`/operator/transfers/${transfer.id}`);

    expect(body).toMatchObject({ flagReason: 'large_amount', failureReason: REFUND_REASON });
  });

  it('shows neither reason to the customer', async () => {
    const { sender, transfer } = await createFlaggedTransfer();
    await requestRefund(transfer).expect(200);

    const paths = [`/transfers/${transfer.id}`, '/transfers', '/activity', '/notifications'];
    const responses = await Promise.all(paths.map((path) => sender.get(path).expect(200)));

    const visibleText = JSON.stringify([transfer, ...responses.map(({ body }) => body)]);
    expect(visibleText).not.toContain('large_amount');
    expect(visibleText).not.toContain(REFUND_REASON);
  });

  it('cannot be decided by the operator who sent it', async () => {
    const { sender, transfer } = await createFlaggedTransfer({ role: 'operator' });

    expect((await requestRelease(transfer, sender)).body.code).toBe('own_transfer');
  });

  it('cannot be decided by the operator who would receive it', async () => {
    const payee = await createOperator({ kycStatus: 'approved' });
    const sender = await createApprovedUser({ balances: { AUD: '10000' } });
    const transfer = await sendTransfer(sender, { handle: payee.handle, sendAud: '10000' });

    expect((await requestRelease(transfer, payee)).body.code).toBe('own_transfer');
  });

  it('cannot be released while its sender is frozen', async () => {
    const { sender, transfer } = await createFlaggedTransfer();
    await freezeAccount(context, sender);

    expect((await requestRelease(transfer)).body.code).toBe('sender_frozen');
  });

  it('can be refunded while its sender is frozen', async () => {
    const { sender, transfer } = await createFlaggedTransfer();
    await freezeAccount(context, sender);

    await requestRefund(transfer).expect(200);

    expect((await getTransfer(sender, transfer)).status).toBe('refunded');
  });

  it('has its decision in the audit log', async () => {
    const { sender, transfer } = await createFlaggedTransfer();

    await requestRefund(transfer).expect(200);

    const entries = await queryRows(
      context,
      sql`SELECT operator_id, action, details FROM audit_entries WHERE customer_id = ${sender.id}`,
    );
    expect(entries).toEqual([
      {
        operatorId: operator.id,
        action: 'transfer_refunded',
        details: { reason: REFUND_REASON, reference: transfer.reference, amountAud: '10000.00' },
      },
    ]);
  });
});

describe('a processing transfer', () => {
  it('cannot be refunded by an operator', async () => {
    const { body } = await requestRefund(await createPendingTransfer());

    expect(body.code).toBe('transfer_not_flagged');
  });

  it('is listed as stuck after 15 minutes', async () => {
    const transfer = await createPendingTransfer();

    clock.advanceBy({ minutes: 14 });
    expect(await listTransferIds({ status: 'stuck' })).not.toContain(transfer.id);

    clock.advanceBy({ minutes: 1 });
    expect(await listTransferIds({ status: 'stuck' })).toContain(transfer.id);
  });

  it("is listed under its sender's ID", async () => {
    const transfer = await createPendingTransfer();

    expect(await listTransferIds({ userId: transfer.userId })).toEqual([transfer.id]);
  });

  it("takes the provider's current status on a recheck", async () => {
    const transfer = await createPendingTransfer();
    gateways.payout.setOutcome('paid_out');

    const { body } = await operator.post(`/operator/transfers/${transfer.id}/recheck`);

    expect(body.status).toBe('paid_out');
  });

  it('reports a recheck to which the provider does not respond', async () => {
    const transfer = await createPendingTransfer();
    gateways.payout.setOutcome('timeout');

    const { body } = await operator.post(`/operator/transfers/${transfer.id}/recheck`);

    expect(body.code).toBe('payout_provider_unavailable');
  });
});
