import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { withTransaction } from '../../src/db/transaction.js';
import { PLATFORM_ACCOUNTS } from '../../src/modules/core/ledger/accounts.js';
import { createHold, releaseHold, settleHold } from '../../src/modules/core/ledger/holds.js';
import { Big } from '../../src/utils/amounts.js';
import { startTestServer } from '../support/testServer.js';
import { getWallet } from '../support/wallets.js';

const { context, createUser } = await startTestServer();

const runInTransaction = (action, input) =>
  withTransaction(context, (transaction) => action(transaction, { type: 'test', ...input }));

async function holdBitcoin(amount) {
  const user = await createUser({ balances: { BTC: '1' } });
  const referenceId = randomUUID();
  await runInTransaction(createHold, {
    referenceId,
    userId: user.id,
    currency: 'BTC',
    amount: new Big(amount),
  });
  return { user, referenceId };
}

const payFee = (amount) => [{ to: PLATFORM_ACCOUNTS.fees, amount: new Big(amount) }];

describe('a hold', () => {
  it('locks its amount', async () => {
    const { user } = await holdBitcoin('0.4');

    expect(await getWallet(user, 'BTC')).toMatchObject({
      available: '0.60000000',
      locked: '0.40000000',
    });
  });

  it('cannot exceed the available balance', async () => {
    await expect(holdBitcoin('1.1')).rejects.toThrow('Insufficient balance');
  });

  it('returns what its settlement does not spend', async () => {
    const { user, referenceId } = await holdBitcoin('0.4');

    await runInTransaction(settleHold, { referenceId, payments: payFee('0.3') });

    expect(await getWallet(user, 'BTC')).toMatchObject({
      available: '0.70000000',
      locked: '0.00000000',
    });
  });

  it('cannot pay more than it holds', async () => {
    const { referenceId } = await holdBitcoin('0.4');

    const settlement = runInTransaction(settleHold, { referenceId, payments: payFee('0.5') });

    await expect(settlement).rejects.toThrow(RangeError);
  });

  it('ends only once', async () => {
    const { referenceId } = await holdBitcoin('0.4');
    await runInTransaction(releaseHold, { referenceId });

    await expect(runInTransaction(releaseHold, { referenceId })).rejects.toThrow('No open hold');
  });
});
