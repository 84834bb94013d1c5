import { describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { findLedgerDifferences } from '../../src/modules/operations/ledgerChecks/service.js';
import { listCases } from '../support/cases.js';
import { startTestServer } from '../support/testServer.js';
import { createRecipient, getTransfer, sendTransfer } from '../support/transfers.js';
import { getWallet } from '../support/wallets.js';
import { startAdapters } from './setup.js';

const { context, clock, createApprovedUser, createOperator } = await startTestServer();

/** Sends a cash pickup, which the provider reports as `expired` a week after issuing its code. */
async function createExpiredPickup(environment) {
  const { gateways, mocks } = await startAdapters({ environment });
  const adapterContext = { ...context, gateways: { ...context.gateways, payout: gateways.payout } };
  const sender = await createApprovedUser({ balances: { AUD: '100' } });
  const recipient = await createRecipient(sender, { method: 'cash', providerCode: null });
  const transfer = await sendTransfer(sender, { sendAud: '100', recipientId: recipient.id });
  mocks.gsma.setOutcome('pending');
  await runQueuedJobs(adapterContext);

  mocks.gsma.setOutcome('expired');
  clock.advanceBy({ days: 7 });
  await runQueuedJobs(adapterContext);
  return { sender, transfer };
}

describe('a cash pickup that expires, through the GSMA adapter', () => {
  it('is refunded with its fee as not collected, and loses its code', async () => {
    const { sender, transfer } = await createExpiredPickup({
      GSMA_FAILURE_STATUSES: 'failed,expired',
    });

    expect(await getTransfer(sender, transfer)).toMatchObject({
      status: 'refunded',
      failureCause: 'not_collected',
      collectionCode: null,
    });
    expect(await getWallet(sender, 'AUD')).toMatchObject({ available: '100.00', locked: '0.00' });
    expect(await findLedgerDifferences(context)).toEqual([]);
  });

  it('goes to staff after 30 days if GSMA_FAILURE_STATUSES lacks the status', async () => {
    const { sender } = await createExpiredPickup();

    clock.advanceBy({ days: 23 });

    expect(await listCases(await createOperator(), sender)).toMatchObject([
      { type: 'uncollected_cash', status: 'open' },
    ]);
  });
});
