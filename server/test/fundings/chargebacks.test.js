import { afterEach, describe, expect, it, vi } from 'vitest';
import { readDisputes } from '../../src/modules/funding/chargebacks/disputes.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { startAdapters } from '../gateways/setup.js';
import { listCases } from '../support/cases.js';
import { listBlockers } from '../support/closure.js';
import { createFunding, getFunding } from '../support/fundings.js';
import { startIsolatedServer, startTestServer } from '../support/testServer.js';
import { confirmQuote, createQuote, sendTransfer } from '../support/transfers.js';
import { getAvailableBalance } from '../support/wallets.js';
import { requestWithdrawal } from '../support/withdrawals.js';
import { createChargebackSteps } from './chargebackSteps.js';

const { context, createApprovedUser, createOperator, gateways, runJobs } = await startTestServer();
const { payByCard, setDisputeStatus } = createChargebackSteps({ gateways, runJobs });
const operator = await createOperator();

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

/** Creates a customer who has paid in AUD 200 and sent AUD 150 of it. */
async function createSender(attributes) {
  const user = await createApprovedUser(attributes);
  const funding = await payByCard(user, '200');
  await sendTransfer(user, { sendAud: '150' });
  await runJobs();
  return { user, funding };
}

async function createDebtor(status = 'open') {
  const { user, funding } = await createSender();
  await setDisputeStatus(funding, status);
  return { user, funding };
}

async function getAccountState(user) {
  const { debt } = (await user.get('/home').expect(200)).body;
  const { isFrozen } = (await user.get('/me').expect(200)).body;
  return { availableAud: await getAvailableBalance(user, 'AUD'), owedAud: debt?.owedAud, isFrozen };
}

const setFrozenState = (user, action) =>
  operator.post(`/operator/customers/${user.id}/${action}`, { reason: 'Reviewed' }).expect(200);

describe('a chargeback', () => {
  it('empties the wallet, books the rest as owed and freezes the account', async () => {
    const { user } = await createDebtor();

    expect(await getAccountState(user)).toEqual({
      availableAud: '0.00',
      owedAud: '150.00',
      isFrozen: true,
    });
  });

  it('applies once under concurrent workers, and when it is then lost', async () => {
    const { user, funding } = await createSender();
    gateways.funding.disputePayment(funding.processorRef, 'open');

    await Promise.all([1, 2, 3].map(() => readDisputes(context)));
    await setDisputeStatus(funding, 'lost');

    expect((await getAccountState(user)).owedAud).toBe('150.00');
    expect(await listCases(operator, user)).toMatchObject([{ type: 'chargeback', status: 'open' }]);
  });

  it('is applied after a dispute that cannot be stored', async () => {
    const { user, funding } = await createSender();
    const dispute = { processorRef: funding.processorRef, status: 'open' };
    const listDisputes = async () => [
      { ...dispute, disputeRef: 'empty', amountAud: '0.00' },
      { ...dispute, disputeRef: 'partial', amountAud: '20.00' },
    ];
    const logger = { error: vi.fn() };

    await readDisputes({ ...context, logger, gateways: { funding: { listDisputes } } });

    expect(await getAvailableBalance(user, 'AUD')).toBe('30.00');
    expect(logger.error).toHaveBeenCalledOnce();
  });

  it('is emailed to the customer', async () => {
    const { user } = await createDebtor();

    expect(gateways.mail.listMessages()).toContainEqual(
      expect.objectContaining({ to: user.email, subject: 'A card payment was disputed' }),
    );
  });

  it('changes nothing if it was won before it was read', async () => {
    const { user } = await createDebtor('won');

    expect(await getAccountState(user)).toEqual({ availableAud: '50.00', isFrozen: false });
  });

  it("lowers the platform's position by the debt, and its liabilities by the rest", async () => {
    const getAudPosition = async () =>
      (await operator.get('/operator/positions')).body.items.find(
        ({ currency }) => currency === 'AUD',
      );
    const { funding } = await createSender();
    const before = await getAudPosition();

    await setDisputeStatus(funding, 'open');

    const after = await getAudPosition();
    expect(before.netPosition - after.netPosition).toBeCloseTo(150);
    expect(before.customerLiabilities - after.customerLiabilities).toBeCloseTo(50);
  });

  it('has a statement row for each change to the wallet', async () => {
    const { user, funding } = await createDebtor();
    await payByCard(user, '100');
    await setDisputeStatus(funding, 'won');

    const { text } = await user.get('/statements/2026').expect(200);

    expect(text).toContain('Card chargeback,Completed,,,50.00,AUD');
    expect(text).toContain('Chargeback repayment,Completed,,,100.00,AUD');
    expect(text).toContain('Chargeback cancelled,Completed,150.00,AUD');
  });
});

describe('a won dispute', () => {
  it('restores the wallet, clears the debt, lifts the freeze and closes the case', async () => {
    const { user, funding } = await createDebtor();

    await setDisputeStatus(funding, 'won');

    expect(await getAccountState(user)).toEqual({ availableAud: '50.00', isFrozen: false });
    expect(await listCases(operator, user)).toMatchObject([{ outcome: 'won' }]);
  });

  it("does not lift an operator's freeze", async () => {
    const { user, funding } = await createDebtor();
    await setFrozenState(user, 'freeze');

    await setDisputeStatus(funding, 'won');

    expect((await getAccountState(user)).isFrozen).toBe(true);
  });

  it('does not lift the freeze while another chargeback stands', async () => {
    const { user, funding } = await createDebtor();
    await setDisputeStatus(await payByCard(user, '100'), 'open');

    await setDisputeStatus(funding, 'won');

    expect(await getAccountState(user)).toEqual({ availableAud: '50.00', isFrozen: true });
  });
});

describe('an account that owes', () => {
  it('cannot close until it has repaid, even once unfrozen', async () => {
    const { user } = await createDebtor('lost');
    await setFrozenState(user, 'unfreeze');
    expect(await listBlockers(user)).toMatchObject([{ type: 'amount_owed', amount: '150.00' }]);

    await payByCard(user, '150');

    await user.delete('/me').expect(204);
  });

  it('cannot send a holding past its debt once unfrozen', async () => {
    const { user, funding } = await createSender({ balances: { BTC: '1' } });
    await setDisputeStatus(funding, 'lost');
    await setFrozenState(user, 'unfreeze');
    const quote = await createQuote(user, { sendAud: '100', sourceAsset: 'BTC' });

    const { body } = await confirmQuote(user, quote);

    expect(body.code).toBe('debt_outstanding');
  });

  it('cannot withdraw money that it receives before the debt is collected', async () => {
    const { user } = await createDebtor('lost');
    await setFrozenState(user, 'unfreeze');
    const payer = await createApprovedUser({ balances: { AUD: '300' } });
    await sendTransfer(payer, { handle: user.handle, sendAud: '300' });

    const { body } = await requestWithdrawal(user, { amountAud: '294' });

    expect(body.code).toBe('debt_outstanding');
  });

  it('repays by card while frozen', async () => {
    const { user } = await createDebtor();

    const { id } = await payByCard(user, '150');

    expect((await getFunding(user, id)).repaidAud).toBe('150.00');
    expect(await getAccountState(user)).toEqual({ availableAud: '0.00', isFrozen: true });
  });

  it('cannot add more than it owes while frozen', async () => {
    const { user } = await createDebtor();

    const { body } = await user.post('/fundings', { amountAud: '150.01' }).expect(422);

    expect(body).toMatchObject({ code: 'repayment_too_large', params: { owedAud: '150.00' } });
  });

  it('repays from money that it receives', async () => {
    const { user } = await createDebtor();
    const payer = await createApprovedUser({ balances: { AUD: '300' } });

    await sendTransfer(payer, { handle: user.handle, sendAud: '300' });
    await runJobs();

    expect(await getAccountState(user)).toEqual({ availableAud: '144.00', isFrozen: true });
  });
});

it('applies and undoes a partial dispute through the Hyperswitch adapter', async () => {
  const server = await startIsolatedServer();
  const {
    gateways: adapters,
    mocks: { hyperswitch },
  } = await startAdapters();
  server.gateways.funding = adapters.funding;
  const user = await server.createApprovedUser();
  const { processorRef } = await createFunding(user, '200');
  hyperswitch.approvePayment(processorRef);

  hyperswitch.setDispute(processorRef, { amount: '12050' });
  await server.runJobs();
  expect(await getAccountState(user)).toEqual({ availableAud: '79.50', isFrozen: true });

  hyperswitch.setDispute(processorRef, { amount: '12050', dispute_status: 'dispute_won' });
  await server.runJobs();
  expect(await getAccountState(user)).toEqual({ availableAud: '200.00', isFrozen: false });
});
