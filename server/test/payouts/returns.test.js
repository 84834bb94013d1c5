import { describe, expect, it } from 'vitest';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { startTestServer } from '../support/testServer.js';
import { createQuote, getTransfer, listStatuses, sendAndPayOut } from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';

const server = await startTestServer();
const { context, clock, gateways, createApprovedUser, createOperator, runJobs } = server;
const operator = await createOperator();
const reason = 'The account was closed';

async function createTransfer(fields) {
  const sender = await createApprovedUser({ balances: { AUD: '100' } });
  return { sender, transfer: await sendAndPayOut(server, sender, { sendAud: '100', ...fields }) };
}

const requestReturn = ({ id }) => operator.post(`/operator/transfers/${id}/return`, { reason });

/** Resolves a pending payout as `outcome`, and lets the provider report `payoutOutcome`. */
async function createContradiction(outcome, payoutOutcome) {
  gateways.payout.setOutcome('pending');
  const { sender, transfer } = await createTransfer();
  await operator.post(`/operator/transfers/${transfer.id}/resolve`, { outcome, reason });
  gateways.payout.setOutcome(payoutOutcome);
  await runJobs();

  const [{ id }] = await listCases(operator, sender);
  return { sender, transfer, staffCase: (await operator.get(`/operator/cases/${id}`)).body };
}

describe('a returned payout', () => {
  it('is refunded once with its fee, also when it is recorded twice at once', async () => {
    const { sender, transfer } = await createTransfer();

    const responses = await Promise.all([requestReturn(transfer), requestReturn(transfer)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await getWallet(sender, 'AUD')).toMatchObject({ available: '100.00', locked: '0.00' });
    expect(listStatuses(await getTransfer(sender, transfer)).slice(2)).toEqual([
      'paid_out',
      'failed',
      'refunded',
    ]);
    expect(await findLedgerDifferences(context)).toEqual([]);
  });

  it('is refunded in Activity, the statement and the rolling limit', async () => {
    const { sender, transfer } = await createTransfer();
    clock.advanceBy({ days: 1 });

    await requestReturn(transfer).expect(200);

    expect((await sender.get('/activity')).body.items).toMatchObject([{ status: 'refunded' }]);
    expect((await sender.get('/statements/2026')).text).toMatch(
      /2026-06-02,[\d:]+,Transfer refund,Completed,100.00,AUD/,
    );
    expect((await createQuote(sender, { sendAud: '100' })).remainingLimitAud).toBe('20000.00');
  });

  it('is audited with its reference and amount', async () => {
    const { sender, transfer } = await createTransfer();

    await requestReturn(transfer).expect(200);

    const { body } = await operator.get('/operator/audit-log').query({ customerId: sender.id });
    expect(body.items).toMatchObject([
      {
        action: 'transfer_returned',
        details: { reason, reference: transfer.reference, amountAud: '100.00' },
      },
    ]);
  });

  it('cannot be a transfer to a wallet', async () => {
    const { transfer } = await createTransfer({ handle: (await createApprovedUser()).handle });

    expect((await requestReturn(transfer)).body.code).toBe('transfer_not_returnable');
  });

  it('is not paid into a closed account', async () => {
    const { sender, transfer } = await createTransfer();
    await sender.delete('/me').expect(204);

    expect((await requestReturn(transfer)).body.code).toBe('sender_closed');
  });
});

describe('a contradicted payout', () => {
  it('that was marked as paid is refunded from its case', async () => {
    const { sender, staffCase } = await createContradiction('paid_out', 'failed');

    await requestCaseResolution(operator, staffCase, 'payout_returned').expect(200);

    expect(staffCase.outcomes).toEqual(['handled', 'payout_returned']);
    expect((await getWallet(sender, 'AUD')).available).toBe('100.00');
  });

  it('has its case closed by a return of the transfer', async () => {
    const { sender, transfer } = await createContradiction('paid_out', 'failed');

    await requestReturn(transfer).expect(200);

    expect(await listCases(operator, sender)).toMatchObject([{ outcome: 'payout_returned' }]);
  });

  it('that was refunded cannot be refunded again', async () => {
    const { staffCase } = await createContradiction('refunded', 'paid_out');

    await requestCaseResolution(operator, staffCase, 'payout_returned').expect(409);

    expect(staffCase.outcomes).toEqual(['handled', 'debited', 'absorbed']);
  });
});
