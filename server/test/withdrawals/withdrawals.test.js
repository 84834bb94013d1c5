import { describe, expect, it } from 'vitest';
import { receiveEmails } from '../support/emails.js';
import { listNotificationTypes } from '../support/notifications.js';
import { startTestServer } from '../support/testServer.js';
import { createQuote, sendTransfer } from '../support/transfers.js';
import { getAvailableBalance, getWallet } from '../support/wallets.js';
import { requestWithdrawal } from '../support/withdrawals.js';

const server = await startTestServer();
const { createApprovedUser, createOperator, gateways, runJobs } = server;
const operator = await createOperator();

const createCustomer = (attributes) =>
  createApprovedUser({ legalName: 'Amina Otieno', balances: { AUD: '90000' }, ...attributes });
const withdraw = async (user, fields) => (await requestWithdrawal(user, fields).expect(201)).body;
const getReview = async ({ id }) => (await operator.get(`/operator/transfers/${id}`)).body;
const getAccount = async (user) =>
  (await user.get('/withdrawals/account').expect(200)).body.account;

async function withdrawAndRelease(user, fields) {
  const { id } = await withdraw(user, fields);
  await operator.post(`/operator/transfers/${id}/release`).expect(200);
  await runJobs();
}

describe('POST /withdrawals', () => {
  it("pays any amount, with no fee, to an account in the user's name", async () => {
    const user = await createCustomer();

    await withdrawAndRelease(user, { amountAud: '80000' });

    expect(await getWallet(user, 'AUD')).toMatchObject({ available: '10000.00', locked: '0.00' });
    expect(gateways.payout.listPaidPayouts().at(-1)).toMatchObject({
      amount: '80000.00',
      recipient: { name: 'Amina Otieno', providerCode: '062000', accountNumber: '00123456' },
    });
  });

  it.each([
    [{ amountAud: '0' }, { code: 'invalid_request', params: { field: 'amountAud' } }],
    [{ amountAud: '90000.01' }, { code: 'insufficient_balance' }],
    [{ bsb: '12' }, { code: 'invalid_bsb', params: { field: 'bsb' } }],
    [{ bsb: '001-234' }, { code: 'unknown_bsb', params: { field: 'bsb' } }],
  ])('refuses %o', async (fields, expectedError) => {
    const { body } = await requestWithdrawal(await createCustomer(), fields);

    expect(body).toMatchObject(expectedError);
  });

  it.each([
    [{ kycStatus: 'pending' }, 'kyc_required'],
    [{ isFrozen: true }, 'account_frozen'],
  ])('refuses a user with %o', async (attributes, expectedCode) => {
    expect((await requestWithdrawal(await createCustomer(attributes))).body.code).toBe(
      expectedCode,
    );
  });

  it('lets only one of two racing withdrawals take the balance', async () => {
    const user = await createCustomer({ balances: { AUD: '150' } });

    const responses = await Promise.all([requestWithdrawal(user), requestWithdrawal(user)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
    expect(await getAvailableBalance(user, 'AUD')).toBe('50.00');
  });

  it('counts towards neither the rolling limit nor the velocity rule', async () => {
    const user = await createCustomer();
    await withdraw(user, { amountAud: '30000' });
    await withdraw(user);

    expect((await createQuote(user, { sendAud: '100' })).remainingLimitAud).toBe('20000.00');
    expect((await sendTransfer(user, { sendAud: '100' })).status).toBe('processing');
  });

  it('is a withdrawal in the activity and the statement', async () => {
    const user = await createCustomer();
    await withdraw(user);

    expect((await user.get('/activity')).body.items[0].subtype).toBe('withdrawal');
    expect((await user.get('/statements/2026')).text).toContain('Withdrawal,Under review');
  });

  it('emails the user about a new account only', async () => {
    const user = await createCustomer();
    await withdrawAndRelease(user);
    await withdraw(user);

    const emails = await receiveEmails(server, user.email);

    expect(emails.filter(({ subject }) => subject.includes('new bank account'))).toMatchObject([
      { text: expect.stringContaining('BSB 062-000, •••• 3456') },
    ]);
  });

  it.each([
    ['release', undefined, 'withdrawal_paid_out'],
    ['refund', { reason: 'Another holder' }, 'withdrawal_refunded'],
  ])('notifies the user of a %s as a withdrawal', async (action, body, expectedType) => {
    const user = await createCustomer();
    const { id } = await withdraw(user);
    await operator.post(`/operator/transfers/${id}/${action}`, body).expect(200);

    await runJobs();

    expect(await listNotificationTypes(user)).toEqual([expectedType]);
  });

  it.each([
    ['release', undefined, 'Your withdrawal receipt'],
    ['refund', { reason: 'Another holder' }, 'Your withdrawal is back in your wallet'],
  ])('words the email after a %s as a withdrawal', async (action, body, expectedSubject) => {
    const user = await createCustomer();
    const { id } = await withdraw(user);
    await operator.post(`/operator/transfers/${id}/${action}`, body).expect(200);
    await runJobs();

    const emails = await receiveEmails(server, user.email);

    expect(emails).toContainEqual(
      expect.objectContaining({
        subject: expectedSubject,
        text: expect.stringContaining('BSB 062-000, •••• 3456'),
      }),
    );
  });
});

describe('the review of a withdrawal', () => {
  it('applies to every withdrawal to an account until one is released', async () => {
    const user = await createCustomer();
    await withdraw(user);

    expect((await getReview(await withdraw(user))).flagReason).toBe('new_withdrawal_account');
  });

  it.each([
    [{ amountAud: '9999.99', bsb: '062 000' }, null],
    [{ amountAud: '10000' }, 'large_amount'],
    [{ accountNumber: '00654321' }, 'new_withdrawal_account'],
  ])('after a release, gives %o the flag %s', async (fields, expectedReason) => {
    const user = await createCustomer();
    await withdrawAndRelease(user);

    expect((await getReview(await withdraw(user, fields))).flagReason).toBe(expectedReason);
  });

  it.each([
    ['20000002', { name: 'A Otieno', isMatch: true }],
    ['20000003', { name: 'Joseph Kamau', isMatch: false }],
    ['00123456', null],
  ])('shows the holder of account %s', async (accountNumber, expectedHolder) => {
    const withdrawal = await withdraw(await createCustomer(), { accountNumber });

    await runJobs();

    expect((await getReview(withdrawal)).accountHolder).toEqual(expectedHolder);
  });
});

describe('GET /withdrawals/account', () => {
  it('remembers the latest account whose withdrawal did not fail', async () => {
    const user = await createCustomer();
    expect(await getAccount(user)).toBeNull();
    await withdrawAndRelease(user);

    gateways.payout.setOutcome('failed');
    await withdrawAndRelease(user, { accountNumber: '00654321' });

    expect(await getAccount(user)).toEqual({
      bsb: '062000',
      accountNumber: '00123456',
      isReviewed: true,
    });
  });
});
