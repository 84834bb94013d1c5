import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { executeStatement, queryRow, sql } from '../../src/db/sql.js';
import { withTransaction } from '../../src/db/transaction.js';
import { getAvailableAccount, PLATFORM_ACCOUNTS } from '../../src/modules/core/ledger/accounts.js';
import { postToLedger } from '../../src/modules/core/ledger/postings.js';
import { mergePlatformSubtotals } from '../../src/modules/core/ledger/repository.js';
import { Big } from '../../src/utils/amounts.js';
import { startIsolatedServer } from '../support/testServer.js';
import { placeTrade } from '../support/trades.js';
import { sendTransfer } from '../support/transfers.js';
import { depositToVault } from '../support/vault.js';

/** Starts a server whose only customer holds `balances`. */
async function startWithCustomer(balances) {
  const server = await startIsolatedServer();
  const operator = await server.createOperator();

  async function getPosition(currency) {
    const { body } = await operator.get('/operator/positions').expect(200);
    return body.items.find((position) => position.currency === currency);
  }

  return { ...server, customer: await server.createApprovedUser({ balances }), getPosition };
}

function commitOneAud(context, user) {
  return withTransaction(context, (transaction) => creditOneAud(transaction, user));
}

function creditOneAud(context, user) {
  const movement = {
    from: PLATFORM_ACCOUNTS.funding,
    to: getAvailableAccount(user.id),
    currency: 'AUD',
    amount: new Big('1'),
  };
  return postToLedger(context, [
    { type: 'funding', referenceId: randomUUID(), movements: [movement] },
  ]);
}

describe('positions', () => {
  it('reports zero for a currency without entries', async () => {
    const { getPosition } = await startWithCustomer({});

    expect(await getPosition('BTC')).toEqual({
      currency: 'BTC',
      customerLiabilities: '0.00000000',
      netPosition: '0.00000000',
      customerLiabilitiesAud: '0.00',
      netPositionAud: '0.00',
    });
  });

  it('counts money in transit and in the vault as liabilities', async () => {
    const { customer, getPosition } = await startWithCustomer({ AUD: '200', ETH: '2' });
    await sendTransfer(customer, { sendAud: '100' });
    await depositToVault(customer, '0.5');

    expect((await getPosition('AUD')).customerLiabilities).toBe('200.00');
    expect((await getPosition('ETH')).customerLiabilities).toBe('2.00000000');
  });

  it('adds only the fee of a paid-out transfer to the net position', async () => {
    const { customer, getPosition, runJobs } = await startWithCustomer({ AUD: '200' });
    await sendTransfer(customer, { sendAud: '100' });

    await runJobs();

    expect(await getPosition('AUD')).toMatchObject({
      customerLiabilities: '100.00',
      netPosition: '4.00',
    });
  });

  it('is long AUD and short the asset after a customer buys', async () => {
    const { customer, getPosition } = await startWithCustomer({ AUD: '2000' });

    await placeTrade(customer, { baseAmount: '0.01' });

    expect((await getPosition('AUD')).netPosition).toBe('1003.00');
    expect(await getPosition('BTC')).toMatchObject({
      netPosition: '-0.01000000',
      netPositionAud: '-1000.00',
    });
  });

  it('has no AUD value for an asset without a price', async () => {
    const { context, getPosition } = await startWithCustomer({ EPT: '5' });

    await executeStatement(context, sql`DELETE FROM prices WHERE asset = 'EPT'`);

    expect(await getPosition('EPT')).toMatchObject({
      customerLiabilitiesAud: null,
      netPositionAud: null,
    });
  });
});

describe('platform subtotals', () => {
  it('keeps one row per account and currency after the job has run', async () => {
    const { context, customer, runJobs } = await startWithCustomer({});
    for (let index = 0; index < 20; index += 1) await commitOneAud(context, customer);

    await runJobs();

    expect(await queryRow(context, sql`SELECT count(*) FROM platform_subtotals`)).toEqual({
      count: 1,
    });
  });

  it('counts a posting that commits after a later posting has been merged', async () => {
    const { context, customer, createUser, getPosition } = await startWithCustomer({});
    const otherCustomer = await createUser();

    await withTransaction(context, async (transaction) => {
      await creditOneAud(transaction, customer);
      await commitOneAud(context, otherCustomer);
      await mergePlatformSubtotals(context);
    });

    expect((await getPosition('AUD')).customerLiabilities).toBe('2.00');
  });

  it('posts and reads the exact total while a merge is uncommitted', async () => {
    const { context, customer, getPosition } = await startWithCustomer({ AUD: '200' });

    const position = await withTransaction(context, async (transaction) => {
      await mergePlatformSubtotals(transaction);
      await commitOneAud(context, customer);
      return getPosition('AUD');
    });

    expect(position.customerLiabilities).toBe('201.00');
  });

  it('stays exact under concurrent postings and merges', async () => {
    const { context, customer, getPosition } = await startWithCustomer({});

    await Promise.all(
      Array.from({ length: 50 }, () =>
        Promise.all([commitOneAud(context, customer), mergePlatformSubtotals(context)]),
      ),
    );

    expect((await getPosition('AUD')).customerLiabilities).toBe('50.00');
  });
});
