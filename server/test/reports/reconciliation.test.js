import { beforeAll, describe, expect, it } from 'vitest';
import { PLATFORM_ACCOUNTS } from '../../src/modules/core/ledger/accounts.js';
import { mergePlatformSubtotals } from '../../src/modules/core/ledger/repository.js';
import { ACCOUNT_LABELS } from '../../src/modules/operations/reports/labels.js';
import { startTestServer } from '../support/testServer.js';
import { sendAndPayOut } from '../support/transfers.js';

const server = await startTestServer();
const { context, clock, createApprovedUser, createOperator } = server;
const operator = await createOperator();

// The ledger has AUD 1,000 paid in on 1 June, and on 2 June two transfers, of which one is returned.
// Only the return is not yet merged into the daily totals.
beforeAll(async () => {
  clock.freezeAt('2026-06-01T23:59:59+10:00');
  const sender = await createApprovedUser({ balances: { AUD: '1000', ETH: '2' } });
  clock.advanceBy({ seconds: 1 });
  await sendAndPayOut(server, sender, { sendAud: '100' });
  await mergePlatformSubtotals(context);
  const { id } = await sendAndPayOut(server, sender, { sendAud: '200' });
  await mergePlatformSubtotals(context);
  await operator.post(`/operator/transfers/${id}/return`, { reason: 'Account closed' }).expect(200);
});

async function reconcile(date, currency = 'AUD') {
  const { body } = await operator.get('/operator/reconciliation').query({ date }).expect(200);
  return body.currencies.find((item) => item.currency === currency);
}

describe('the reconciliation', () => {
  it('explains a day by provider and fees', async () => {
    expect(await reconcile('2026-06-02')).toEqual({
      currency: 'AUD',
      openingBalance: '1000.00',
      lines: [
        { account: 'payout', amountIn: '195.00', amountOut: '291.00' },
        { account: 'fees', amountIn: '5.00', amountOut: '9.00' },
      ],
      closingBalance: '900.00',
    });
  });

  it('ends a day at midnight in Sydney, and defaults to today', async () => {
    expect(await reconcile(undefined)).toMatchObject({
      openingBalance: '0.00',
      lines: [{ account: 'funding', amountIn: '1000.00', amountOut: '0.00' }],
      closingBalance: '1000.00',
    });
  });

  it('carries the balance of each currency over a day without entries', async () => {
    expect(await reconcile('2026-06-03', 'ETH')).toMatchObject({
      openingBalance: '2.00000000',
      lines: [],
      closingBalance: '2.00000000',
    });
  });

  it('exports the same figures, and audits that', async () => {
    const date = '2026-06-02';

    const { text } = await operator.get('/operator/reconciliation/file').query({ date });

    expect(text.split('\r\n').filter((line) => line.includes(',AUD,'))).toEqual([
      '2026-06-02,AUD,Opening balance,,,1000.00',
      '2026-06-02,AUD,Payout provider,195.00,291.00,',
      '2026-06-02,AUD,Fees,5.00,9.00,',
      '2026-06-02,AUD,Closing balance,,,900.00',
    ]);
    expect((await operator.get('/operator/audit-log')).body.items[0]).toMatchObject({
      action: 'report_reconciliation_downloaded',
      details: { date },
    });
  });

  it('has a label for every platform account', () => {
    const accountNames = Object.values(PLATFORM_ACCOUNTS).map(({ name }) => name);

    expect(Object.keys(ACCOUNT_LABELS).sort()).toEqual(accountNames.sort());
  });
});
