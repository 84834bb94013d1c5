import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBankDeposit, listDepositCases, reportBankEntry } from '../support/bankDeposits.js';
import { requestCaseResolution } from '../support/cases.js';
import { measurePlatformChanges } from '../support/platformAccounts.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';
import { requestWithdrawal } from '../support/withdrawals.js';

const server = await startTestServer();
const { createApprovedUser, createOperator, createUser } = server;
const operator = await createOperator({ kycStatus: 'approved' });

/** Reports an entry with the reference of `user`, and returns the case that it opens. */
async function openDepositCase(user, fields) {
  await reportBankEntry(server, user, { paymentReference: `BOAB${user.walletId}`, ...fields });
  return (await listDepositCases(operator)).at(-1);
}

const openUnmatchedCase = (fields) => openDepositCase({}, { paymentReference: 'rent', ...fields });

function requestAssignment(staffCase, customer) {
  const decision = { outcome: 'assigned', customerId: customer.id, reason: 'Saw the receipt' };
  return operator.post(`/operator/cases/${staffCase.id}/resolve`, decision);
}

describe('a credit that is not matched', () => {
  it.each([
    ['unknown_reference', {}, { paymentReference: 'rent' }],
    ['name_mismatch', {}, { payerName: 'Someone Else' }],
    ['name_mismatch', {}, { payerName: null }],
    ['not_verified', { kycStatus: 'pending' }, {}],
    ['account_frozen', { isFrozen: true }, {}],
  ])('waits for staff as %s', async (reviewReason, attributes, fields) => {
    const user = await createApprovedUser(attributes);

    const staffCase = await openDepositCase(user, fields);

    expect(staffCase).toMatchObject({ type: 'unmatched_deposit', subject: { reviewReason } });
    expect(await getAvailableBalance(user, 'AUD')).toBe('0.00');
  });

  it('cannot be credited to a closed account', async () => {
    const user = await createApprovedUser();
    await user.delete('/me').expect(204);

    const staffCase = await openDepositCase(user);

    expect(staffCase.subject.reviewReason).toBe('account_closed');
    expect((await requestAssignment(staffCase, user)).body.code).toBe('deposit_not_assignable');
  });

  it('names its payer, and the customer to whom it was assigned', async () => {
    const user = await createApprovedUser();
    const staffCase = await openUnmatchedCase({ payerName: 'J SMITH' });

    const { body } = await requestAssignment(staffCase, user).expect(200);

    expect(body.details).toMatchObject({ payerName: 'J SMITH', assignee: { id: user.id } });
  });

  it('is credited to one customer when two assignments race', async () => {
    const users = [await createApprovedUser(), await createApprovedUser()];
    const staffCase = await openUnmatchedCase();

    await Promise.all(users.map((user) => requestAssignment(staffCase, user)));

    const balances = await Promise.all(users.map((user) => getAvailableBalance(user, 'AUD')));
    expect(balances.sort()).toEqual(['0.00', '100.00']);
  });

  it.each([
    ['deposit_not_assignable', () => createUser()],
    ['own_case', () => operator],
    ['invalid_request', () => ({})],
  ])('refuses an assignment with %s', async (expectedCode, getCustomer) => {
    const { body } = await requestAssignment(await openUnmatchedCase(), await getCustomer());

    expect(body.code).toBe(expectedCode);
  });

  it('stays returned when the bank reports it again', async () => {
    const bankReference = randomUUID();
    const staffCase = await openUnmatchedCase({ bankReference });

    const { body } = await requestCaseResolution(operator, staffCase, 'returned').expect(200);
    const latestCase = await openUnmatchedCase({ bankReference });

    expect(body.subject.status).toBe('returned');
    expect(latestCase?.subject.bankReference).not.toBe(bankReference);
  });

  it('waits for staff when a bank reference returns with another amount', async () => {
    const user = await createApprovedUser();
    await reportBankEntry(server, user, { bankReference: 'reused' });

    const { subject } = await openDepositCase(user, { bankReference: 'reused', amountAud: '70' });

    expect(subject).toMatchObject({ amount: '70.00', reviewReason: 'conflicting_report' });
  });
});

describe('a reversal', () => {
  it.each([
    ['the bank reference of its deposit', { bankReference: 'shared', paymentReference: '' }],
    ['a bank reference of its own', {}],
  ])('with %s is debited on a decision', async (_name, fields) => {
    const user = await createApprovedUser();
    const { id } = await createBankDeposit(server, user, { bankReference: fields.bankReference });
    const staffCase = await openDepositCase(user, { ...fields, isReversal: true });
    expect(await getAvailableBalance(user, 'AUD')).toBe('100.00');

    await requestCaseResolution(operator, staffCase, 'debited').expect(200);

    expect(await getAvailableBalance(user, 'AUD')).toBe('0.00');
    expect((await user.get(`/bank-deposits/${id}`)).body.status).toBe('reversed');
  });

  it('leaves what the wallet lacks as a debt', async () => {
    const user = await createApprovedUser();
    await createBankDeposit(server, user);
    await requestWithdrawal(user, { amountAud: '30' }).expect(201);
    const staffCase = await openDepositCase(user, { isReversal: true });

    await requestCaseResolution(operator, staffCase, 'debited').expect(200);

    const { audAvailable, debt, recentActivity } = (await user.get('/home')).body;
    expect([audAvailable, debt.owedAud]).toEqual(['0.00', '30.00']);
    expect(recentActivity[0]).toMatchObject({ amount: '70.00', counterAmount: '30.00' });
  });

  it.each([
    ['debited', { bank: '100' }],
    ['absorbed', { bank: '100', losses: '-100' }],
  ])('that is %s changes the platform accounts by %j', async (outcome, expectedChanges) => {
    const user = await createApprovedUser();
    await createBankDeposit(server, user);
    const staffCase = await openDepositCase(user, { isReversal: true });

    const changes = await measurePlatformChanges(server, () =>
      requestCaseResolution(operator, staffCase, outcome).expect(200),
    );

    expect(changes).toEqual(expectedChanges);
  });

  it('is matched to another deposit than an absorbed reversal of the same amount', async () => {
    const user = await createApprovedUser();
    await createBankDeposit(server, user);
    await createBankDeposit(server, user);
    const firstCase = await openDepositCase(user, { isReversal: true });
    await requestCaseResolution(operator, firstCase, 'absorbed').expect(200);
    const secondCase = await openDepositCase(user, { isReversal: true });

    await requestCaseResolution(operator, secondCase, 'debited').expect(200);

    expect(await getAvailableBalance(user, 'AUD')).toBe('100.00');
  });

  it('is matched to another deposit than an undecided reversal of the same amount', async () => {
    const user = await createApprovedUser();
    await createBankDeposit(server, user);
    await createBankDeposit(server, user);
    const firstCase = await openDepositCase(user, { isReversal: true });
    const secondCase = await openDepositCase(user, { isReversal: true });

    await requestCaseResolution(operator, firstCase, 'debited').expect(200);
    await requestCaseResolution(operator, secondCase, 'debited').expect(200);

    expect(await getAvailableBalance(user, 'AUD')).toBe('0.00');
  });

  it('ends the case of a credit that was never assigned', async () => {
    const bankReference = randomUUID();
    const { id } = await openUnmatchedCase({ bankReference });

    const reversalCase = await openUnmatchedCase({ bankReference, isReversal: true });

    expect(reversalCase.type).toBe('unmatched_reversal');
    expect((await operator.get(`/operator/cases/${id}`)).body.outcome).toBe('returned');
  });

  it('keeps its credit from the wallet when it is reported first', async () => {
    const user = await createApprovedUser();
    await openDepositCase(user, { bankReference: 'early', isReversal: true });

    const { subject } = await openDepositCase(user, { bankReference: 'early' });

    expect(subject.reviewReason).toBe('reversed');
  });
});
