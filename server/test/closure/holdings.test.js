import { afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { listBlockers } from '../support/closure.js';
import { resetPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { placeTrade } from '../support/trades.js';
import { depositToVault } from '../support/vault.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, clock, createApprovedUser } = await startTestServer();

afterEach(async () => {
  expect(await findLedgerDifferences(context)).toEqual([]);
});

describe('POST /me/vault-closure', () => {
  it('moves the balance and the accrued interest to the wallet', async () => {
    const user = await createApprovedUser({ balances: { ETH: '1' } });
    await depositToVault(user, '1');
    clock.advanceBy({ days: 10 });

    const { body } = await user.post('/me/vault-closure').expect(200);

    expect(body.blockers).toMatchObject([{ type: 'asset_balance', amount: '1.00109589' }]);
  });
});

describe('POST /me/forfeitures', () => {
  it('forfeits only the holdings worth under one cent', async () => {
    const balances = { AUD: '0.01', BTC: '0.00000009', ETH: '0.000002', XRP: '0.001' };
    const user = await createApprovedUser({ balances });

    const { body } = await user.post('/me/forfeitures').expect(200);

    expect(body.blockers.map(({ currency }) => currency)).toEqual(['ETH', 'AUD']);
  });

  it('records the forfeiture in the activity feed', async () => {
    const user = await createApprovedUser({ balances: { BTC: '0.00000009' } });

    await user.post('/me/forfeitures');

    expect((await user.get('/activity')).body.items).toMatchObject([
      { type: 'forfeiture', direction: 'out', amount: '0.00000009', currency: 'BTC' },
    ]);
  });

  it('refuses when no holding is worth under one cent', async () => {
    const user = await createApprovedUser({ balances: { BTC: '0.0000001' } });

    expect((await user.post('/me/forfeitures')).body.code).toBe('nothing_to_forfeit');
  });

  it('keeps a holding that has no price', async () => {
    const user = await createApprovedUser({ balances: { EPT: '1000' } });
    await executeStatement(context, sql`DELETE FROM prices WHERE asset = 'EPT'`);
    onTestFinished(() => resetPrices(context));

    await user.post('/me/forfeitures');

    expect(await getAvailableBalance(user, 'EPT')).toBe('1000.00000000');
  });
});

describe('a holding worth exactly one cent', () => {
  it('can be sold, although the spread leaves less than a cent', async () => {
    const user = await createApprovedUser({ balances: { BTC: '0.0000001' } });

    await placeTrade(user, { side: 'sell', baseAmount: '0.0000001' });

    expect(await listBlockers(user)).toEqual([]);
  });
});
