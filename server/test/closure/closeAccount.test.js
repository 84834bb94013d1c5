import { afterEach, describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { queryRows, sql } from '../../src/db/sql.js';
import { selectBalances } from '../../src/modules/core/ledger/repository.js';
import { selectIdentity } from '../../src/modules/identity/kyc/repository.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { sumAmounts } from '../../src/utils/amounts.js';
import { createCardFundedUser, requestClosingWithdrawal } from '../support/closure.js';
import { startTestServer } from '../support/testServer.js';
import { placeTrade } from '../support/trades.js';
import { confirmQuote, createQuote, sendTransfer } from '../support/transfers.js';
import { depositToVault, withdrawFromVault } from '../support/vault.js';
import { getAvailableBalance } from '../support/wallets.js';

const testServer = await startTestServer();
const { context, clock, anonymousClient, runJobs } = testServer;
const { createClient, createUser, createApprovedUser, createOperator } = testServer;

const sendCredentials = (path, { email }) =>
  anonymousClient.post(path, { email, password: TEST_PASSWORD });

async function sellAll(user, base) {
  await placeTrade(user, { base, side: 'sell', baseAmount: await getAvailableBalance(user, base) });
}

async function releaseTransfer(transfer) {
  const operator = await createOperator();
  await operator.post(`/operator/transfers/${transfer.id}/release`).expect(200);
  await runJobs();
}

async function withdrawAllAud(user) {
  await releaseTransfer((await requestClosingWithdrawal(user).expect(201)).body);
}

async function sumBalances(user) {
  const balances = await selectBalances(context, user.id);
  return sumAmounts(balances.map(({ amount }) => amount)).toFixed();
}

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

describe('emptying and closing an account', () => {
  it('works for a customer with AUD 4.20, 0.000001 BTC and unpaid interest', async () => {
    const user = await createApprovedUser({ balances: { AUD: '4.20', BTC: '0.000001', ETH: '1' } });
    await depositToVault(user, '1');
    clock.advanceBy({ days: 10 });
    await runJobs();

    await user.post('/me/vault-closure').expect(200);
    await sellAll(user, 'BTC');
    await sellAll(user, 'ETH');
    await withdrawAllAud(user);

    expect((await user.delete('/me')).status).toBe(204);
  });

  it('works for a rejected customer who funded by card', async () => {
    const user = await createCardFundedUser(testServer, ['50', '25']);

    await user.post('/fundings/refunds').expect(200);
    await runJobs();

    expect((await user.delete('/me')).status).toBe(204);
  });

  it('leaves no later payment of interest that rounded down to zero', async () => {
    const user = await createApprovedUser({ balances: { BTC: '0.000001' } });
    await depositToVault(user, '0.000001', 'BTC');
    clock.advanceBy({ days: 10 });
    await runJobs();
    await withdrawFromVault(user, '0.000001', 'BTC');
    await sellAll(user, 'BTC');
    await withdrawAllAud(user);
    await user.delete('/me').expect(204);

    clock.advanceBy({ days: 30 });
    await runJobs();

    expect(await sumBalances(user)).toBe('0');
  });
});

describe('DELETE /me', () => {
  it('names every blocker in its refusal', async () => {
    const user = await createApprovedUser({ balances: { AUD: '4.20', BTC: '0.000001' } });

    const { body } = await user.delete('/me').expect(409);

    expect(body).toMatchObject({
      code: 'closure_blocked',
      message: 'First clear your BTC balance and your AUD balance in Close account.',
      params: { blockers: [{ type: 'asset_balance' }, { type: 'aud_balance' }] },
    });
  });

  it('refuses a frozen account', async () => {
    const user = await createUser({ isFrozen: true });

    expect((await user.delete('/me')).status).toBe(409);
  });

  it('revokes every session', async () => {
    const user = await createUser();
    const otherDevice = createClient((await sendCredentials('/auth/login', user)).body.token);

    await user.delete('/me');

    expect((await user.get('/me')).status).toBe(401);
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  it('tells a repeated request that the account is closed', async () => {
    const user = await createUser();
    await user.delete('/me').expect(204);

    const { body } = await user.delete('/me').expect(401);

    expect(body.params).toEqual({ reason: 'account_closed' });
  });

  it('deletes the push token', async () => {
    const user = await createUser();
    await user.put('/me/push-token', { token: 'ExponentPushToken[closing]' }).expect(204);

    await user.delete('/me');

    expect(await queryRows(context, sql`SELECT token FROM push_tokens`)).toEqual([]);
  });

  it('ends sign-in', async () => {
    const user = await createUser();

    await user.delete('/me');

    expect((await sendCredentials('/auth/login', user)).status).toBe(401);
  });

  it('frees the email address for a new account', async () => {
    const user = await createApprovedUser();

    await user.delete('/me');

    const { body } = await sendCredentials('/auth/signup', user).expect(201);
    expect(body.user).toMatchObject({ email: user.email, kycStatus: 'none' });
  });

  it('keeps the identity record', async () => {
    const user = await createApprovedUser({ legalName: 'Amina Okello' });

    await user.delete('/me').expect(204);

    expect(await selectIdentity(context, user.id)).toMatchObject({
      legalName: 'Amina Okello',
    });
  });
});

describe('money sent to an account as it closes', () => {
  async function sendWhileClosing() {
    const sender = await createApprovedUser({ balances: { AUD: '100' } });
    const payee = await createApprovedUser();
    const quote = await createQuote(sender, { handle: payee.handle, sendAud: '100' });

    const [closure] = await Promise.all([payee.delete('/me'), confirmQuote(sender, quote)]);
    return {
      isClosed: closure.ok,
      senderAud: await sumBalances(sender),
      payeeAud: await sumBalances(payee),
    };
  }

  it('stays with the sender, or arrives and keeps the account open', async () => {
    const outcomes = await Promise.all(Array.from({ length: 10 }, sendWhileClosing));

    for (const outcome of outcomes) {
      expect([
        { isClosed: true, senderAud: '100', payeeAud: '0' },
        { isClosed: false, senderAud: '0', payeeAud: '96' },
      ]).toContainEqual(outcome);
    }
  });

  it('returns to the sender if the account closed during a review', async () => {
    const sender = await createApprovedUser({ balances: { AUD: '10000' } });
    const payee = await createApprovedUser();
    const transfer = await sendTransfer(sender, { handle: payee.handle, sendAud: '10000' });
    await payee.delete('/me').expect(204);

    await releaseTransfer(transfer);

    expect(await getAvailableBalance(sender, 'AUD')).toBe('10000.00');
  });
});
