import { beforeEach, describe, expect, it } from 'vitest';
import { grantOperatorRole } from '../../src/modules/identity/users/service.js';
import { startTestServer } from '../support/testServer.js';
import { depositToVault, getVaultPosition, withdrawFromVault } from '../support/vault.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, clock, createApprovedUser, runJobs } = await startTestServer();

let saver;

beforeEach(async () => {
  saver = await createApprovedUser({ balances: { ETH: '2' } });
});

describe('GET /vault', () => {
  it('lists the APR of every asset before the first deposit', async () => {
    const { body } = await saver.get('/vault').expect(200);

    expect(body.items.map(({ asset, aprPct }) => `${asset} ${aprPct}`)).toEqual([
      'BTC 2.50',
      'ETH 4.00',
      'XRP 2.00',
      'BCH 1.50',
      'USDT 6.50',
      'EPT 8.00',
    ]);
  });

  it('values the balances and the accrued interest in AUD', async () => {
    await depositToVault(saver, '1');
    clock.advanceBy({ days: 10 });
    await runJobs();

    const { body } = await saver.get('/vault').expect(200);

    expect(body).toMatchObject({
      totalValueAud: '5000.00',
      accruedThisMonthAud: '5.47',
      nextPaymentDate: '2026-07-01',
    });
  });
});

describe('POST /vault/deposits', () => {
  it('moves the asset from the wallet to the vault', async () => {
    await depositToVault(saver, '0.5');

    expect(await getAvailableBalance(saver, 'ETH')).toBe('1.50000000');
    expect((await getVaultPosition(saver)).balance).toBe('0.50000000');
  });

  it('has no minimum', async () => {
    expect((await depositToVault(saver, '0.00000001')).amount).toBe('0.00000001');
  });

  it.each([
    ['0', 'invalid_request'],
    ['0.000000001', 'invalid_request'],
    ['2.00000001', 'insufficient_balance'],
  ])('refuses the amount %s with %s', async (amount, code) => {
    const { body } = await saver.post('/vault/deposits', { asset: 'ETH', amount });

    expect(body.code).toBe(code);
  });

  it.each([
    [{ kycStatus: 'pending' }, 'kyc_required'],
    [{ role: 'operator' }, 'customers_only'],
    [{ isFrozen: true }, 'account_frozen'],
  ])('refuses the account %o with %s', async (attributes, code) => {
    const user = await createApprovedUser({ balances: { ETH: '2' }, ...attributes });

    const { body } = await user.post('/vault/deposits', { asset: 'ETH', amount: '1' });

    expect(body.code).toBe(code);
  });
});

describe('POST /vault/withdrawals', () => {
  beforeEach(() => depositToVault(saver, '1'));

  it('returns the whole balance to the wallet at any time', async () => {
    await withdrawFromVault(saver, '1');

    expect(await getAvailableBalance(saver, 'ETH')).toBe('2.00000000');
  });

  it('never overdraws the vault under concurrent withdrawals', async () => {
    const responses = await Promise.all(
      Array.from({ length: 8 }, () =>
        saver.post('/vault/withdrawals', { asset: 'ETH', amount: '0.3' }),
      ),
    );

    expect(responses.filter((response) => response.ok)).toHaveLength(3);
    expect((await getVaultPosition(saver)).balance).toBe('0.10000000');
  });

  it('lets a customer who has become an operator withdraw', async () => {
    await grantOperatorRole(context, saver.email);

    expect((await withdrawFromVault(saver, '1')).type).toBe('withdrawal');
  });
});

describe('a vault move', () => {
  it('appears in the activity feed with its direction', async () => {
    const deposit = await depositToVault(saver, '1');
    const withdrawal = await withdrawFromVault(saver, '0.25');

    const { body } = await saver.get('/activity?type=vault').expect(200);

    expect(body.items).toMatchObject([
      { resourceId: withdrawal.id, direction: 'out', valueAud: '1250.00' },
      { resourceId: deposit.id, direction: 'in', valueAud: '5000.00' },
    ]);
  });

  it('is readable by its owner', async () => {
    const move = await depositToVault(saver, '1');

    expect((await saver.get(`/vault/moves/${move.id}`)).body).toEqual(move);
  });

  it('is hidden from another user', async () => {
    const move = await depositToVault(saver, '1');
    const otherUser = await createApprovedUser();

    expect((await otherUser.get(`/vault/moves/${move.id}`)).status).toBe(404);
  });
});
