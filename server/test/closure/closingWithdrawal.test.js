import { describe, expect, it } from 'vitest';
import { listBlockers, requestClosingWithdrawal } from '../support/closure.js';
import { resetPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { placeTrade } from '../support/trades.js';
import { depositToVault, withdrawFromVault } from '../support/vault.js';

const { context, clock, createUser, createApprovedUser, createOperator } = await startTestServer();

describe('POST /me/closing-withdrawal', () => {
  it.each(['0.01', '9.99', '25000.00'])('sends all of AUD %s, free, for review', async (amount) => {
    const user = await createApprovedUser({ balances: { AUD: amount } });

    const { body } = await requestClosingWithdrawal(user).expect(201);

    expect(body).toMatchObject({
      status: 'flagged',
      sendAud: amount,
      feeAud: '0.00',
      receiveAmount: amount,
    });
  });

  it("pays the normalised account in the customer's legal name", async () => {
    const user = await createApprovedUser({ legalName: 'Amina Okello', balances: { AUD: '5' } });

    const { body } = await requestClosingWithdrawal(user, { bsb: '062 000', name: 'Someone Else' });

    expect(body.recipient).toMatchObject({
      name: 'Amina Okello',
      providerCode: '062000',
      accountNumber: '00123456',
    });
  });

  it.each(['bsb', 'accountNumber'])('names the field %s when it is invalid', async (field) => {
    const user = await createApprovedUser({ balances: { AUD: '5' } });

    const { body } = await requestClosingWithdrawal(user, { [field]: '12' }).expect(400);

    expect(body.params.field).toBe(field);
  });

  it('refuses another amount than the one confirmed', async () => {
    const user = await createApprovedUser({ balances: { AUD: '25' } });

    const { body } = await requestClosingWithdrawal(user, { amountAud: '5.00' }).expect(409);

    expect(body).toMatchObject({ code: 'balance_changed', params: { balanceAud: '25.00' } });
  });

  it('is named by the AUD blocker once it has failed', async () => {
    const user = await createApprovedUser({ balances: { AUD: '25' } });
    const { body: transfer } = await requestClosingWithdrawal(user, { amountAud: '25' }).expect(
      201,
    );
    const operator = await createOperator();

    await operator.post(`/operator/transfers/${transfer.id}/refund`, { reason: 'Another holder' });

    expect(await listBlockers(user)).toMatchObject([
      { action: 'withdraw', resourceId: transfer.id },
    ]);
  });

  it('names the interest left after withdrawing from the vault and selling all', async () => {
    const user = await createApprovedUser({ balances: { ETH: '1' } });
    await depositToVault(user, '1');
    clock.advanceBy({ days: 10 });
    await withdrawFromVault(user, '1');
    await resetPrices(context);
    await placeTrade(user, { base: 'ETH', side: 'sell', baseAmount: '1' });

    const { body } = await requestClosingWithdrawal(user).expect(409);

    expect(body).toMatchObject({
      code: 'closure_blocked',
      message: 'First clear unpaid ETH interest in Close account.',
      params: { blockers: [{ type: 'unpaid_interest', action: 'close_vault' }] },
    });
  });

  it.each([
    ['an empty wallet', { kycStatus: 'approved' }, 'no_aud_balance'],
    ['a rejected customer', { kycStatus: 'rejected', balances: { AUD: '5' } }, 'kyc_required'],
    [
      'a frozen account',
      { kycStatus: 'approved', isFrozen: true, balances: { AUD: '5' } },
      'account_frozen',
    ],
  ])('refuses %s', async (_description, attributes, expectedCode) => {
    const user = await createUser(attributes);

    expect((await requestClosingWithdrawal(user)).body.code).toBe(expectedCode);
  });

  it('makes one transfer from concurrent requests', async () => {
    const user = await createApprovedUser({ balances: { AUD: '5' } });

    const responses = await Promise.all([
      requestClosingWithdrawal(user),
      requestClosingWithdrawal(user),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('is offered again after an operator refunds it', async () => {
    const user = await createApprovedUser({ balances: { AUD: '5' } });
    const { body: transfer } = await requestClosingWithdrawal(user);
    const operator = await createOperator();

    await operator.post(`/operator/transfers/${transfer.id}/refund`, { reason: 'Name mismatch' });

    expect(await listBlockers(user)).toMatchObject([{ action: 'withdraw', amount: '5.00' }]);
  });
});
