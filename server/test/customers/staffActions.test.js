import { describe, expect, it } from 'vitest';
import { receiveEmails } from '../support/emails.js';
import { NEW_ADDRESS } from '../support/kyc.js';
import { enableSecondFactor, logIn } from '../support/security.js';
import { startTestServer } from '../support/testServer.js';
import {
  getProcessorRef,
  getTransfer,
  sendCardTransfer,
  sendTransfer,
} from '../support/transfers.js';
import { requestWithdrawal } from '../support/withdrawals.js';

const server = await startTestServer();
const { clock, createApprovedUser, createOperator, gateways, runJobs } = server;
const operator = await createOperator();

const REASON = 'Lost her phone';
const RECOVERY_ACTIONS = [
  ['sign-out', 'account_signed_out', 'We signed you out on all devices'],
  ['correct-email', 'account_email_corrected', 'Your email address was changed'],
  ['correct-address', 'account_address_corrected', 'Your home address has changed'],
  ['reset-second-factor', 'account_second_factor_reset', 'Two-step sign-in is off'],
];

function requestAction(user, action, fields) {
  const body = { reason: REASON, email: `new.${user.email}`, address: NEW_ADDRESS, ...fields };
  return operator.post(`/operator/customers/${user.id}/${action}`, body);
}

async function createProtectedUser() {
  const user = await createApprovedUser();
  await enableSecondFactor(server, user);
  return user;
}

describe.each(RECOVERY_ACTIONS)('%s', (action, auditAction, expectedSubject) => {
  it('is audited with its reason, and starts a payment review', async () => {
    const user = await createProtectedUser();

    const { body: customer } = await requestAction(user, action).expect(200);

    const { body } = await operator.get('/operator/audit-log').query({ customerId: user.id });
    expect(body.items[0]).toMatchObject({ action: auditAction, details: { reason: REASON } });
    expect(new Date(customer.paymentsReviewedUntil) - clock.now()).toBe(24 * 3_600_000);
  });

  it('emails the address that the account had', async () => {
    const user = await createProtectedUser();

    await requestAction(user, action).expect(200);

    const emails = await receiveEmails(server, user.email);
    expect(emails.map(({ subject }) => subject)).toContain(expectedSubject);
  });

  it('needs a reason', async () => {
    expect((await requestAction(await createApprovedUser(), action, { reason: ' ' })).status).toBe(
      400,
    );
  });

  it("is refused on the operator's own account", async () => {
    expect((await requestAction(operator, action)).body.code).toBe('own_account');
  });
});

describe('account recovery', () => {
  it('ends every session on a sign-out', async () => {
    const user = await createApprovedUser();

    await requestAction(user, 'sign-out').expect(200);

    expect((await user.get('/me')).status).toBe(401);
  });

  it('lets the password alone sign in after a reset of the second factor', async () => {
    const user = await createProtectedUser();

    await requestAction(user, 'reset-second-factor').expect(200);

    expect((await logIn(server, user)).status).toBe(200);
  });

  it('asks a corrected email address for confirmation', async () => {
    const user = await createApprovedUser();

    const { body } = await requestAction(user, 'correct-email').expect(200);

    expect(body.user).toMatchObject({ email: `new.${user.email}`, isEmailConfirmed: false });
    expect(await receiveEmails(server, body.user.email)).toMatchObject([
      { subject: 'Confirm your email address' },
    ]);
  });

  it('corrects the address of a frozen account, and keeps the earlier one', async () => {
    const user = await createApprovedUser({ isFrozen: true });

    await requestAction(user, 'correct-address').expect(200);

    const { body } = await operator.get(`/operator/customers/${user.id}/identity`);
    expect(body.addressHistory).toMatchObject([
      { address: NEW_ADDRESS, source: 'staff' },
      { source: 'verification' },
    ]);
  });

  it.each(['correct-email', 'reset-second-factor'])(
    'refuses %s for another operator',
    async (action) => {
      expect((await requestAction(await createOperator(), action)).body.code).toBe('staff_account');
    },
  );
});

describe('the payment review', () => {
  const createFundedUser = () => createApprovedUser({ balances: { AUD: '500' } });
  const startReview = (user) => requestAction(user, 'correct-address').expect(200);

  async function getFlagReason({ id }) {
    return (await operator.get(`/operator/transfers/${id}`)).body.flagReason;
  }

  it.each([
    [24 * 3600 - 1, 'account_changed'],
    [24 * 3600, null],
  ])('gives a transfer after %i seconds the flag %s', async (seconds, expectedReason) => {
    const user = await createFundedUser();
    await startReview(user);
    clock.advanceBy({ seconds });
    await runJobs();

    expect(await getFlagReason(await sendTransfer(user, { sendAud: '100' }))).toBe(expectedReason);
  });

  it('flags a withdrawal to a known account', async () => {
    const user = await createFundedUser();
    const { body: firstWithdrawal } = await requestWithdrawal(user, { amountAud: '50' }).expect(
      201,
    );
    await operator.post(`/operator/transfers/${firstWithdrawal.id}/release`).expect(200);
    await startReview(user);

    const { body } = await requestWithdrawal(user, { amountAud: '50' }).expect(201);

    expect(await getFlagReason(body)).toBe('account_changed');
  });

  it('flags a transfer whose card payment arrives during it', async () => {
    const user = await createApprovedUser();
    const transfer = await sendCardTransfer(user, { sendAud: '100' });
    await startReview(user);

    gateways.funding.approvePayment(await getProcessorRef(user, transfer));
    await runJobs();

    expect((await getTransfer(user, transfer)).status).toBe('flagged');
  });
});
