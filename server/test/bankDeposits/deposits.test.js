import { describe, expect, it } from 'vitest';
import {
  createBankDeposit,
  getPaymentReference,
  reportBankEntry,
} from '../support/bankDeposits.js';
import { receiveEmails } from '../support/emails.js';
import { START_TIME, startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const server = await startTestServer();
const { anonymousClient, createApprovedUser, createUser, runJobs } = server;

const createCustomer = () => createApprovedUser({ legalName: 'Amina Wanjiru Otieno' });

describe('GET /deposit-details', () => {
  it("returns the platform's account and the user's own reference", async () => {
    const user = await createCustomer();

    expect((await user.get('/deposit-details').expect(200)).body).toMatchObject({
      payId: 'deposits@boab.test',
      bsb: '062999',
      accountNumber: '10203040',
      paymentReference: `BOAB${user.walletId}`,
    });
  });

  it.each([
    [{ kycStatus: 'pending' }, 'kyc_required'],
    [{ kycStatus: 'approved', isFrozen: true }, 'account_frozen'],
  ])('refuses a user with %o', async (attributes, expectedCode) => {
    const user = await createUser(attributes);

    expect((await user.get('/deposit-details')).body.code).toBe(expectedCode);
  });
});

describe('a bank credit', () => {
  it('is credited once, with no maximum, however often it is reported', async () => {
    const user = await createCustomer();
    const credit = {
      bankReference: 'NPP-1',
      amountAud: '250000.55',
      payerName: user.legalName,
      paymentReference: await getPaymentReference(user),
    };

    for (let index = 0; index < 2; index += 1) {
      await anonymousClient.post('/test/bank-credits', credit).expect(201);
      await runJobs();
    }

    expect(await getAvailableBalance(user, 'AUD')).toBe('250000.55');
  });

  it.each([
    ['in lower case', (reference) => reference.toLowerCase()],
    ['in groups', (reference) => reference.match(/.{4}/g).join(' - ')],
    ['among words and numbers', (reference) => `top up 2 ref:${reference} 500 dollars`],
    ['twice', (reference) => `${reference} ${reference}`],
  ])('is matched by a reference typed %s', async (_name, typeReference) => {
    const user = await createCustomer();
    const paymentReference = typeReference(await getPaymentReference(user));

    await reportBankEntry(server, user, { paymentReference });

    expect(await getAvailableBalance(user, 'AUD')).toBe('100.00');
  });

  it.each(['OTIENO AMINA', 'MS A W OTIENO'])('accepts the payer %s', async (payerName) => {
    const deposit = await createBankDeposit(server, await createCustomer(), { payerName });

    expect(deposit).toMatchObject({
      status: 'credited',
      amountAud: '100.00',
      payerName,
      creditedAt: START_TIME,
    });
  });

  it('appears among the top-ups of the activity', async () => {
    const user = await createCustomer();
    await reportBankEntry(server, user);

    expect((await user.get('/activity?type=funding')).body.items).toMatchObject([
      { subtype: 'bank_deposit', direction: 'in', amount: '100.00' },
    ]);
  });

  it('has a statement row', async () => {
    const user = await createCustomer();
    const { reference } = await createBankDeposit(server, user);

    const { text } = await user.get('/statements/2026').expect(200);

    expect(text).toContain(`Bank deposit,Completed,100.00,AUD,,,100.00,,${reference}`);
  });

  it('notifies and emails the customer', async () => {
    const user = await createCustomer();
    const { id } = await createBankDeposit(server, user);

    expect((await user.get('/notifications')).body.items).toMatchObject([
      { type: 'deposit_credited', resourceId: id },
    ]);
    expect(await receiveEmails(server, user.email)).toMatchObject([
      { subject: 'Your bank deposit has arrived' },
    ]);
  });
});
