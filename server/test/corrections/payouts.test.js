import { afterEach, describe, expect, it } from 'vitest';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { watchResolvedPayout } from '../../src/modules/sending/transfers/resolution.js';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { listBlockers } from '../support/closure.js';
import { receiveEmails } from '../support/emails.js';
import { createFunding } from '../support/fundings.js';
import { listNotificationTypes } from '../support/notifications.js';
import { measurePlatformChanges } from '../support/platformAccounts.js';
import { startTestServer } from '../support/testServer.js';
import { sendAndPayOut } from '../support/transfers.js';
import { getAvailableBalance } from '../support/wallets.js';

const server = await startTestServer();
const { context, gateways, createApprovedUser, createOperator, runJobs } = server;
const operator = await createOperator();
const reason = 'Confirmed by phone';

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

/** Staff settle a transfer of AUD 100 with `settleTransfer(path)`, and the provider then pays it. */
async function createContradiction(settleTransfer = refundTransfer) {
  const sender = await createApprovedUser({ balances: { AUD: '100' } });
  gateways.payout.setOutcome('pending');
  const transfer = await sendAndPayOut(server, sender, { sendAud: '100' });
  await settleTransfer(`/operator/transfers/${transfer.id}`);
  gateways.payout.setOutcome('paid_out');
  await runJobs();

  const [staffCase] = await listCases(operator, sender);
  return { sender, transfer, staffCase };
}

function refundTransfer(path) {
  return operator.post(`${path}/resolve`, { outcome: 'refunded', reason }).expect(200);
}

/** The sender spends AUD 60 of the refund before it is debited, and so owes AUD 56. */
async function createDebtor() {
  const { sender, transfer, staffCase } = await createContradiction();
  await sendAndPayOut(server, sender, { sendAud: '60' });
  await requestCaseResolution(operator, staffCase, 'debited').expect(200);
  return { sender, transfer, debt: (await sender.get('/home').expect(200)).body.debt };
}

describe('a refunded transfer that the provider has paid', () => {
  it.each([
    ['debited', '4.00', { payout: '96' }],
    ['absorbed', '100.00', { payout: '96', losses: '-96' }],
  ])('is %s without its fee, which leaves AUD %s', async (outcome, availableAud, changes) => {
    const { sender, staffCase } = await createContradiction();

    const actualChanges = await measurePlatformChanges(server, () =>
      requestCaseResolution(operator, staffCase, outcome).expect(200),
    );

    expect(actualChanges).toEqual(changes);
    expect(await getAvailableBalance(sender, 'AUD')).toBe(availableAud);
  });

  it('is booked once, even if its case opens again', async () => {
    const { sender, transfer, staffCase } = await createContradiction();
    await requestCaseResolution(operator, staffCase, 'absorbed').expect(200);
    await watchResolvedPayout(context, transfer.id);
    const [secondCase] = await listCases(operator, sender);

    const { body } = await requestCaseResolution(operator, secondCase, 'debited');

    expect(body.code).toBe('already_corrected');
  });

  it('is not debited if the provider has returned its money', async () => {
    const { staffCase } = await createContradiction(async (path) => {
      await operator.post(`${path}/resolve`, { outcome: 'paid_out', reason }).expect(200);
      await operator.post(`${path}/return`, { reason }).expect(200);
    });

    const { body } = await requestCaseResolution(operator, staffCase, 'debited');

    expect(body.code).toBe('case_changed');
  });

  it('is a line of the reconciliation once it is absorbed', async () => {
    const { staffCase } = await createContradiction();
    await requestCaseResolution(operator, staffCase, 'absorbed').expect(200);

    const { text } = await operator.get('/operator/reconciliation/file').expect(200);

    expect(text).toContain('AUD,Losses and write-offs,');
  });
});

describe('a correction that the wallet does not cover', () => {
  it('is a debt that leads to its explanation', async () => {
    const { sender, transfer, debt } = await createDebtor();

    const { body } = await sender.get(`/corrections/${debt.correctionId}`).expect(200);

    expect(body).toMatchObject({
      cause: 'paid_transfer',
      direction: 'out',
      reference: transfer.reference,
      amountAud: '96.00',
      owedAud: '56.00',
    });
  });

  it('blocks closing, and does not freeze the account', async () => {
    const { sender, debt } = await createDebtor();

    expect(await listBlockers(sender)).toMatchObject([
      { type: 'amount_owed', resourceType: 'correction', resourceId: debt.correctionId },
    ]);
  });

  it('is announced in the app and by email', async () => {
    const { sender } = await createDebtor();

    expect(await listNotificationTypes(sender)).toContain('correction_debited');
    expect(await receiveEmails(server, sender.email)).toContainEqual(
      expect.objectContaining({ subject: 'We corrected your wallet' }),
    );
  });

  it('has a statement row for each change to the wallet', async () => {
    const { sender } = await createDebtor();
    gateways.funding.approvePayment((await createFunding(sender, '100')).processorRef);
    await runJobs();

    const { text } = await sender.get('/statements/2026').expect(200);

    expect(text).toContain('Correction,Completed,,,40.00,AUD');
    expect(text).toContain('Repayment,Completed,,,56.00,AUD');
  });
});
