import { describe, expect, it } from 'vitest';
import { listBlockers } from '../support/closure.js';
import { createFunding } from '../support/fundings.js';
import { createOtcRequest } from '../support/otc.js';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';
import { depositToVault, withdrawFromVault } from '../support/vault.js';

const { clock, createUser, createApprovedUser, runJobs } = await startTestServer();

async function createFormerSaver({ amount, days }) {
  const user = await createApprovedUser({ balances: { ETH: amount } });
  await depositToVault(user, amount);
  clock.advanceBy({ days });
  await withdrawFromVault(user, amount);
  return user;
}

describe('GET /me/closure', () => {
  it('lets an empty account close', async () => {
    const user = await createUser();

    expect((await user.get('/me/closure')).body).toEqual({ canClose: true, blockers: [] });
  });

  it('offers the closing withdrawal when AUD is all that remains', async () => {
    const user = await createApprovedUser({ balances: { AUD: '4.20' } });

    expect((await user.get('/me/closure')).body).toMatchObject({
      canClose: false,
      blockers: [{ type: 'aud_balance', action: 'withdraw', currency: 'AUD', amount: '4.20' }],
    });
  });

  it('puts the closing withdrawal after the other blockers', async () => {
    const user = await createApprovedUser({ balances: { AUD: '4.20', ETH: '2' } });
    await depositToVault(user, '0.5');

    expect(await listBlockers(user)).toMatchObject([
      { type: 'vault_balance', action: 'close_vault', amount: '0.50000000', valueAud: '2500.00' },
      { type: 'asset_balance', action: 'sell', amount: '1.50000000', valueAud: '7500.00' },
      { type: 'aud_balance', action: 'withdraw_last' },
    ]);
  });

  it.each([
    ['0.00000009', 'forfeit'],
    ['0.00000010', 'sell'],
  ])('clears %s BTC at AUD 100,000 with the action %s', async (amount, action) => {
    const user = await createApprovedUser({ balances: { BTC: amount } });

    expect(await listBlockers(user)).toMatchObject([{ type: 'asset_balance', action, amount }]);
  });

  it('lists unpaid interest after the vault balance was withdrawn', async () => {
    const user = await createFormerSaver({ amount: '1', days: 10 });

    expect(await listBlockers(user)).toMatchObject([
      { type: 'unpaid_interest', action: 'close_vault', currency: 'ETH', amount: '0.00109589' },
      { type: 'asset_balance' },
    ]);
  });

  it('ignores interest that rounds down to zero', async () => {
    const user = await createFormerSaver({ amount: '0.00001', days: 1 });

    expect(await listBlockers(user)).toMatchObject([{ type: 'asset_balance' }]);
  });

  it('lists an open transfer', async () => {
    const user = await createApprovedUser({ balances: { AUD: '100' } });
    const transfer = await sendTransfer(user, { sendAud: '100' });

    expect(await listBlockers(user)).toMatchObject([
      { type: 'open_transfer', action: 'wait', amount: '100.00', resourceId: transfer.id },
    ]);
  });

  it('ignores a transfer that was paid out', async () => {
    const user = await createApprovedUser({ balances: { AUD: '100' } });
    await sendTransfer(user, { sendAud: '100' });

    await runJobs();

    expect(await listBlockers(user)).toEqual([]);
  });

  it('lists a pending funding', async () => {
    const user = await createUser();
    const funding = await createFunding(user, '50');

    expect(await listBlockers(user)).toMatchObject([
      { type: 'pending_funding', action: 'wait', amount: '50.00', resourceId: funding.id },
    ]);
  });

  it('lists an open OTC request', async () => {
    const user = await createApprovedUser();
    const request = await createOtcRequest(user);

    expect(await listBlockers(user)).toMatchObject([
      { type: 'open_otc_request', action: 'decline_otc', resourceId: request.id },
    ]);
  });

  it.each([
    ['a frozen account', { isFrozen: true }, 'frozen_account'],
    ['AUD that no card funded', { balances: { AUD: '5' } }, 'aud_balance'],
    ['the holding of an unverified customer', { balances: { BTC: '1' } }, 'asset_balance'],
    [
      'the holding of an operator',
      { role: 'operator', kycStatus: 'approved', balances: { BTC: '1' } },
      'asset_balance',
    ],
  ])('refers %s to support', async (_description, attributes, type) => {
    const user = await createUser(attributes);

    expect(await listBlockers(user)).toMatchObject([{ type, action: 'contact_support' }]);
  });
});
