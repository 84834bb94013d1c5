import { beforeEach, describe, expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { createLogger } from '../../src/logger.js';
import { withUserLock } from '../../src/modules/identity/users/service.js';
import {
  listUnpaidInterest,
  settleAllDueInterest,
} from '../../src/modules/saving/vault/interestService.js';
import { emptyVault } from '../../src/modules/saving/vault/service.js';
import { startTestServer } from '../support/testServer.js';
import { depositToVault, getVaultPosition } from '../support/vault.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, clock, createApprovedUser } = await startTestServer({
  logger: createLogger({ level: 'silent' }),
});

/** Creates a user whose whole balance is in the vault, where it earns exactly 1 ETH a day. */
async function createDepositor() {
  const user = await createApprovedUser({ balances: { ETH: '9125' } });
  await depositToVault(user, '9125');
  return user;
}

async function getAccruedInterest(user) {
  return (await getVaultPosition(user)).accruedThisMonth;
}

describe('settleAllDueInterest', () => {
  it('reaches the positions of every batch', async () => {
    const users = await Promise.all(Array.from({ length: 5 }, createDepositor));
    clock.advanceBy({ days: 1 });

    await settleAllDueInterest(context, { positionLimit: 2 });

    expect(await Promise.all(users.map(getAccruedInterest))).toEqual(Array(5).fill('1.00000000'));
  });

  it('accrues the other positions of a batch in which one overflows its column', async () => {
    const [failingUser, otherUser] = [await createDepositor(), await createDepositor()];
    await executeStatement(
      context,
      sql`UPDATE vault_accruals SET accrued_interest = 1e20 - 1 WHERE user_id = ${failingUser.id}`,
    );
    clock.advanceBy({ days: 1 });

    await settleAllDueInterest(context);

    expect(await getAccruedInterest(otherUser)).toBe('1.00000000');
  });
});

describe('emptyVault', () => {
  let user;

  const emptyUserVault = () =>
    withUserLock(context, user.id, (transaction) => emptyVault(transaction, user.id));

  beforeEach(async () => {
    user = await createDepositor();
    clock.advanceBy({ days: 10 });
  });

  it('moves the balance and the interest so far to the wallet', async () => {
    await emptyUserVault();

    expect(await getAvailableBalance(user, 'ETH')).toBe('9135.00000000');
  });

  it('leaves no interest to pay', async () => {
    await settleAllDueInterest(context);
    expect(await listUnpaidInterest(context, user.id)).toMatchObject([{ asset: 'ETH' }]);

    await emptyUserVault();

    expect(await listUnpaidInterest(context, user.id)).toEqual([]);
  });
});
