import { describe, expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { createCardFundedUser } from '../support/closure.js';
import { placeOrder } from '../support/orders.js';
import { startIsolatedServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

async function createLedgerWithOpenTransfer() {
  const { context, createApprovedUser } = await startIsolatedServer();
  await sendTransfer(await createApprovedUser({ balances: { AUD: '200' } }), { sendAud: '100' });
  return context;
}

async function listDifferences(context) {
  const differences = await findLedgerDifferences(context);
  return differences.map(
    ({ check, expected, actual }) => `${check}: expected ${expected}, actual ${actual}`,
  );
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
    ['debt_total', sql`INSERT INTO debts SELECT id, id, 1 FROM users`],
  ])('reports a %s difference', async (check, corruption) => {
    const context = await createLedgerWithOpenTransfer();

    await executeStatement(context, corruption);

    expect(await findLedgerDifferences(context)).toMatchObject([{ check }]);
  });

  it('reports the locked funds and the transfer of a missing hold', async () => {
    const context = await createLedgerWithOpenTransfer();

    await executeStatement(context, sql`DELETE FROM holds`);

    expect(await listDifferences(context)).toEqual([
      'locked_funds: expected 0, actual 100',
      'hold: expected 100, actual 0',
    ]);
  });

  it('reports each hold that outlives its transfer, card refund or order', async () => {
    const server = await startIsolatedServer();
    const { context } = server;
    const unverifiedUser = await createCardFundedUser(server, ['50']);
    await unverifiedUser.post('/fundings/refunds').expect(200);
    const user = await server.createApprovedUser({ balances: { AUD: '1100' } });
    await sendTransfer(user, { sendAud: '100' });
    await placeOrder(user);
    expect(await listDifferences(context)).toEqual([]);

    await executeStatement(context, sql`UPDATE transfers SET status = 'paid_out'`);
    await executeStatement(context, sql`UPDATE card_refunds SET status = 'failed'`);
    await executeStatement(context, sql`UPDATE orders SET status = 'cancelled'`);

    expect((await listDifferences(context)).sort()).toEqual([
      'hold: expected 0, actual 100',
      'hold: expected 0, actual 1000',
      'hold: expected 0, actual 50',
    ]);
  });
});
