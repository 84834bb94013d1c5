import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../dev/testLogins.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { queryRows, sql } from '../../src/db/sql.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { getFunding } from '../support/fundings.js';
import { startIsolatedServer } from '../support/testServer.js';
import { confirmQuote, getTransfer } from '../support/transfers.js';
import { getVaultPosition } from '../support/vault.js';
import { getWallet } from '../support/wallets.js';
import { findLostRows, readAllRows, restoreDump } from './dumps.js';

const DUMP_URL = new URL('format1/dump.sql', import.meta.url);
const contents = JSON.parse(await readFile(new URL('format1/contents.json', import.meta.url)));

/** The columns that a migration drops or rewrites. A test below shows what replaces each. */
const REPLACED_COLUMNS = {
  transfers: ['payout_leased_until'],
  quotes: ['status'],
};

/** Starts a server on the migrated dump. `format1Rows` has the rows from before the migration. */
async function startUpgradedServer() {
  const server = await startIsolatedServer();
  const { context, databaseUrl, clock, createClient } = server;
  await restoreDump(databaseUrl, DUMP_URL);
  const format1Rows = await readAllRows(context);
  await migrateDatabase({ databaseUrl, logger: context.logger });
  clock.freezeAt(contents.dumpedAt);

  const { sender, payee, leaver } = contents.tokens;
  return {
    ...server,
    format1Rows,
    sender: createClient(sender),
    payee: createClient(payee),
    leaver: createClient(leaver),
  };
}

/** Does what the providers and staff would do next, and runs the jobs. */
async function finishOpenWork({ gateways, createOperator, runJobs, payee }) {
  const { id: fundingId, amountAud } = await getFunding(payee, contents.pendingFundingId);
  const checkout = { fundingId, amountAud, returnUrl: 'https://api.boab.test' };
  gateways.funding.approvePayment((await gateways.funding.create(checkout)).processorRef);

  const operator = await createOperator();
  const releasePath = `/operator/transfers/${contents.flaggedTransferId}/release`;
  await operator.post(releasePath, { reason: 'Reviewed' }).expect(200);
  await runJobs();
}

describe('a format 1 database', () => {
  it('keeps every value through the migrations', async () => {
    const { context, format1Rows: rows } = await startUpgradedServer();

    expect(rows.map(({ table }) => table)).toContain('ledger_entries');
    expect(await findLostRows(context, { rows, ignoredColumns: REPLACED_COLUMNS })).toEqual([]);
    expect(await findLedgerDifferences(context)).toEqual([]);
  });

  it('pays out its open transfers, credits its funding and completes its refund', async () => {
    const server = await startUpgradedServer();
    const { context, gateways, sender, payee, leaver } = server;
    const { submittedTransferId, unsentTransferId, flaggedTransferId } = contents;

    await finishOpenWork(server);

    for (const id of [submittedTransferId, unsentTransferId, flaggedTransferId]) {
      expect((await getTransfer(sender, { id })).status).toBe('paid_out');
    }
    expect(gateways.payout.listPaidPayouts()).toHaveLength(3);
    expect(gateways.funding.listRefunds()).toMatchObject([{ amountAud: '50.00' }]);
    expect(await getWallet(sender, 'AUD')).toMatchObject({ available: '4124.70', locked: '0.00' });
    expect(await getWallet(payee, 'AUD')).toMatchObject({ available: '221.75', locked: '0.00' });
    expect(await getWallet(leaver, 'AUD')).toMatchObject({ available: '0.00', locked: '0.00' });
    expect(await queryRows(context, sql`SELECT reference_id FROM holds`)).toEqual([]);
    expect(await findLedgerDifferences(context)).toEqual([]);
  });

  it('sends its queued reset email and push', async () => {
    const { gateways, runJobs } = await startUpgradedServer();

    await runJobs();

    expect(gateways.mail.listMessages()).toContainEqual(
      expect.objectContaining({ to: 'payee@boab.test', text: expect.stringMatching(/\d{8}/) }),
    );
    expect(gateways.push.listMessages()).toContainEqual(
      expect.objectContaining({
        to: 'ExponentPushToken[payee]',
        data: expect.objectContaining({ type: 'transfer_received' }),
      }),
    );
  });

  it('replays a stored confirmation, and confirms only the quote that is still open', async () => {
    const { sender } = await startUpgradedServer();
    const { key, quoteId } = contents.storedConfirmation;

    const replay = await confirmQuote(sender, { id: quoteId }).set('Idempotency-Key', key);

    expect(replay.body.id).toBe(contents.unsentTransferId);
    expect((await confirmQuote(sender, { id: quoteId })).body.code).toBe('quote_used');
    expect((await confirmQuote(sender, { id: contents.invalidatedQuoteId })).status).toBe(409);
    expect((await confirmQuote(sender, { id: contents.openQuoteId })).status).toBe(201);
  });

  it('pays the interest that it had accrued', async () => {
    const { clock, runJobs, sender } = await startUpgradedServer();
    clock.freezeAt('2027-02-01T02:00:00Z');

    await runJobs();

    // 31 days at 4% on 1.00131506 ETH, of which 9 had accrued before the upgrade.
    expect((await getVaultPosition(sender)).balance).toBe('1.00471678');
  });

  it('counts its trades and interest in the tax report and the portfolio', async () => {
    const { sender } = await startUpgradedServer();

    const { body: report } = await sender.get('/capital-gains/2027').expect(200);
    const { body: portfolio } = await sender.get('/portfolio').expect(200);

    expect(report).toMatchObject({
      items: [{ asset: 'BTC', costAud: '100.30', proceedsAud: '99.70' }],
      interestIncomeAud: '6.57',
    });
    expect(portfolio).toMatchObject({ realisedGainAud: '-0.60', interestAud: '6.57' });
  });

  it('accepts a stored password', async () => {
    const { anonymousClient } = await startUpgradedServer();
    const credentials = { email: 'sender@boab.test', password: TEST_PASSWORD };

    const { body } = await anonymousClient.post('/auth/login', credentials).expect(200);

    expect(body.user.handle).toBe('sender');
  });
});
