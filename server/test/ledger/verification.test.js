import { describe, expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { findLedgerDifferences } from '../../src/modules/core/ledger/verification.js';
import { startIsolatedServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

async function createLedgerWithOpenTransfer() {
  const { context, createApprovedUser } = await startIsolatedServer();
  await sendTransfer(await createApprovedUser({ balances: { AUD: '200' } }), { sendAud: '100' });
  return context;
}

describe('findLedgerDifferences', () => {
  it('finds none in a sound ledger', async () => {
    expect(await findLedgerDifferences(await createLedgerWithOpenTransfer())).toEqual([]);
  });

  it.each([
    [
      'posting_sum',
      sql`INSERT INTO ledger_entries (posting_id, type, reference_id, account, currency, amount,
                                      created_at)
          VALUES (gen_random_uuid(), 'test', gen_random_uuid(), 'fees', 'AUD', 1, now())`,
    ],
    ['balance', sql`UPDATE balances SET amount = 1 WHERE account = 'vault' AND currency = 'BTC'`],
    ['platform_total', sql`DELETE FROM platform_subtotals`],
    ['locked_funds', sql`DELETE FROM holds`],
    ['debt_total', sql`INSERT INTO debts SELECT id, id, 1 FROM users`],
  ])('reports a %s difference', async (check, corruption) => {
    const context = await createLedgerWithOpenTransfer();

    await executeStatement(context, corruption);

    expect(await findLedgerDifferences(context)).toMatchObject([{ check }]);
  });
});
