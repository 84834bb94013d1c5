import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { submitKyc } from '../support/kyc.js';
import { startTestServer } from '../support/testServer.js';
import { confirmQuote, createQuote, sendTransfer } from '../support/transfers.js';
import { depositToVault } from '../support/vault.js';

const { createApprovedUser, createOperator, createUser } = await startTestServer();
const operator = await createOperator();

async function getCustomer({ id }) {
  return (await operator.get(`/operator/customers/${id}`).expect(200)).body;
}

const postAction = ({ id }, action) => operator.post(`/operator/customers/${id}/${action}`);

describe('customer detail', () => {
  it('shows available, locked and vault balances', async () => {
    const user = await createApprovedUser({ balances: { AUD: '250', ETH: '2' } });
    await sendTransfer(user, { sendAud: '100' });
    await depositToVault(user, '0.5');

    const { wallets, vaultBalances } = await getCustomer(user);

    expect(wallets[0]).toMatchObject({ currency: 'AUD', available: '150.00', locked: '100.00' });
    expect(vaultBalances).toContainEqual({ asset: 'ETH', balance: '0.50000000' });
  });

  it('shows the remaining 30-day limit', async () => {
    const user = await createApprovedUser({ balances: { AUD: '250' } });
    await sendTransfer(user, { sendAud: '100' });

    expect((await getCustomer(user)).remainingLimitAud).toBe('19900.00');
  });

  it('shows the verification status and its submission', async () => {
    const user = await createUser();
    const submission = await submitKyc(user);

    expect(await getCustomer(user)).toMatchObject({
      user: { kycStatus: 'pending' },
      kycSubmissionId: submission.id,
    });
  });

  it('responds with 404 for an unknown ID', async () => {
    const response = await operator.get(`/operator/customers/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});

describe('freezing', () => {
  it('refuses the confirmation of a quote made before the freeze', async () => {
    const user = await createApprovedUser({ balances: { AUD: '200' } });
    const quote = await createQuote(user, { sendAud: '100' });

    await postAction(user, 'freeze').expect(200);

    expect((await confirmQuote(user, quote)).body.code).toBe('account_frozen');
  });

  it('leaves the session able to read', async () => {
    const user = await createApprovedUser();

    await postAction(user, 'freeze').expect(200);

    expect((await user.get('/me')).body.isFrozen).toBe(true);
  });

  it('allows money actions again after unfreezing', async () => {
    const user = await createApprovedUser({ balances: { AUD: '200' }, isFrozen: true });

    await postAction(user, 'unfreeze').expect(200);

    expect((await sendTransfer(user, { sendAud: '100' })).status).toBe('processing');
  });

  it('keeps a frozen account frozen on a repeat', async () => {
    const user = await createUser({ isFrozen: true });

    const { body } = await postAction(user, 'freeze');

    expect(body.user.isFrozen).toBe(true);
  });

  it.each(['freeze', 'unfreeze'])(
    'refuses to %s the own account of the operator',
    async (action) => {
      const response = await postAction({ id: operator.id.toUpperCase() }, action);

      expect(response).toMatchObject({ status: 422, body: { code: 'own_account' } });
    },
  );

  it('refuses a closed account', async () => {
    const user = await createUser();
    await user.delete('/me').expect(204);

    expect((await postAction(user, 'freeze')).body.code).toBe('account_closed');
  });

  it('responds with 404 for an unknown ID', async () => {
    expect((await postAction({ id: randomUUID() }, 'freeze')).status).toBe(404);
  });
});
