import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { executeStatement, queryRows, sql } from '../../src/db/sql.js';
import { withTransaction } from '../../src/db/transaction.js';
import {
  getAvailableAccount,
  getVaultAccount,
  PLATFORM_ACCOUNTS,
} from '../../src/modules/core/ledger/accounts.js';
import { postToLedger } from '../../src/modules/core/ledger/postings.js';
import { getBalance } from '../../src/modules/core/ledger/repository.js';
import { Big } from '../../src/utils/amounts.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, createUser } = await startTestServer();

function createPosting({ from, to, currency = 'AUD', amount }) {
  const movement = { from, to, currency, amount: new Big(amount) };
  return { type: 'test', referenceId: randomUUID(), movements: [movement] };
}

function createFeePosting(user, amount) {
  return createPosting({ from: getAvailableAccount(user.id), to: PLATFORM_ACCOUNTS.fees, amount });
}

function postInTransaction(postings) {
  return withTransaction(context, (transaction) => postToLedger(transaction, postings));
}

function selectEntries({ referenceId }) {
  return queryRows(
    context,
    sql`SELECT account, amount FROM ledger_entries WHERE reference_id = ${referenceId}
        ORDER BY sequence`,
  );
}

describe('postToLedger', () => {
  it('writes a debit and a credit for each movement', async () => {
    const posting = createFeePosting(await createUser({ balances: { AUD: '10' } }), '4');

    await postInTransaction([posting]);

    expect(await selectEntries(posting)).toEqual([
      { account: 'available', amount: new Big('-4') },
      { account: 'fees', amount: new Big('4') },
    ]);
  });

  it('adds up several postings to one balance', async () => {
    const vault = getVaultAccount((await createUser()).id);
    const movement = { from: PLATFORM_ACCOUNTS.interest, to: vault, currency: 'BTC' };
    const amounts = ['0.00000001', '0.00000002'];

    await postInTransaction(amounts.map((amount) => createPosting({ ...movement, amount })));

    expect((await getBalance(context, vault, 'BTC')).toFixed()).toBe('0.00000003');
  });

  it('writes nothing if a balance would become negative', async () => {
    const user = await createUser({ balances: { AUD: '10' } });
    const postings = [createFeePosting(user, '6'), createFeePosting(user, '4.01')];

    await expect(postInTransaction(postings)).rejects.toThrow('Insufficient balance');

    expect(await selectEntries(postings[0])).toEqual([]);
    expect(await getAvailableBalance(user, 'AUD')).toBe('10.00');
  });

  it.each(['-1', '0.001'])('refuses a movement of AUD %s', async (amount) => {
    const posting = createFeePosting(await createUser({ balances: { AUD: '10' } }), amount);

    await expect(postInTransaction([posting])).rejects.toThrow(RangeError);
  });

  it('refuses to run outside a transaction', async () => {
    const posting = createFeePosting(await createUser({ balances: { AUD: '10' } }), '4');

    await expect(postToLedger(context, [posting])).rejects.toThrow('in a transaction');
  });

  it('refuses a currency that has no balance row', async () => {
    await expect(createUser({ balances: { DOGE: '5' } })).rejects.toThrow('unknown currency: DOGE');
  });
});

describe('ledger entries', () => {
  it.each([
    ['updated', sql`UPDATE ledger_entries SET amount = 0`],
    ['deleted', sql`DELETE FROM ledger_entries`],
    ['truncated', sql`TRUNCATE ledger_entries`],
  ])('cannot be %s', async (_change, statement) => {
    await expect(executeStatement(context, statement)).rejects.toThrow('append-only');
  });
});
