import { beforeEach, describe, expect, it } from 'vitest';
import { resetPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { depositToVault, getVaultPosition } from '../support/vault.js';

const { context, clock, createApprovedUser, runJobs } = await startTestServer();

let saver;

beforeEach(async () => {
  clock.freezeAt('2026-06-21T02:00:00Z');
  await resetPrices(context);
  saver = await createApprovedUser({ balances: { ETH: '3', USDT: '1000' } });
  await depositToVault(saver, '1');
});

describe('GET /vault', () => {
  it('says what the wallet balance would earn in a year', async () => {
    expect(await getVaultPosition(saver)).toMatchObject({
      walletAmount: '2.00000000',
      walletYearlyInterestAud: '400.00',
    });
  });

  it("adds up a month's interest over the assets", async () => {
    await depositToVault(saver, '1000', 'USDT');
    clock.advanceBy({ days: 10 });
    await runJobs();

    const { body } = await saver.get('/vault').expect(200);

    expect(body.monthlyInterest).toEqual([{ month: '2026-06', valueAud: '8.14' }]);
  });
});
