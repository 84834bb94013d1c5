import { describe, expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/sql.js';
import { createCardFundedUser } from '../support/closure.js';
import { submitKyc } from '../support/kyc.js';
import { decideMatch, LISTED_NAME, listCasesOfType, sendToName } from '../support/sanctions.js';
import { startIsolatedServer, startTestServer } from '../support/testServer.js';
import { getTransfer, sendTransfer } from '../support/transfers.js';

const server = await startTestServer();
const operator = await server.createOperator();

const createSender = (attributes, { createApprovedUser } = server) =>
  createApprovedUser({ balances: { AUD: '500' }, ...attributes });

function decideTransfer({ id }, action, client = operator) {
  return client.post(`/operator/transfers/${id}/${action}`, { reason: 'Reviewed' });
}

describe('POST /operator/screenings', () => {
  it('lists the entries that a name matches', async () => {
    const { body } = await operator.post('/operator/screenings', { name: LISTED_NAME }).expect(200);

    expect(body.items).toEqual([{ reference: '9001', listedName: 'Zoltan Ferenc Marzipanov' }]);
  });
});

describe('a listed customer', () => {
  it('opens a case at verification, with both names and birth dates', async () => {
    const user = await server.createUser();
    await submitKyc(user, { legalName: LISTED_NAME, dob: '1990-01-01' });

    const [{ id }] = await listCasesOfType(operator, user);

    expect((await operator.get(`/operator/cases/${id}`)).body.subject).toMatchObject({
      screenedName: LISTED_NAME,
      dob: '1990-01-01',
      listedName: 'Zoltan Ferenc Marzipanov',
      entry: { reference: '9001', birthDates: '1968-03-14' },
    });
  });

  it('cannot take their balance back to a card until the match is cleared', async () => {
    const user = await createCardFundedUser(server, ['50']);
    await submitKyc(user, { legalName: LISTED_NAME });

    const { body: refusal } = await user.post('/fundings/refunds');
    await decideMatch(operator, user, 'cleared');

    expect(refusal.code).toBe('no_refundable_funding');
    expect((await user.post('/fundings/refunds')).ok).toBe(true);
  });

  it('has their own transfers flagged', async () => {
    const sender = await createSender({ legalName: LISTED_NAME });

    expect((await sendToName(sender, 'Grace Wanjiru')).status).toBe('flagged');
  });

  it('has transfers to their wallet flagged', async () => {
    const { handle } = await server.createApprovedUser({ legalName: LISTED_NAME });

    const transfer = await sendTransfer(await createSender(), { handle, sendAud: '100' });

    expect(transfer.status).toBe('flagged');
  });
});

describe('a transfer to a listed recipient', () => {
  it('is flagged, and the sender is not told why', async () => {
    const sender = await createSender();

    const transfer = await sendToName(sender, LISTED_NAME);

    expect(transfer.status).toBe('flagged');
    expect(JSON.stringify(transfer)).not.toMatch(/sanction/i);
    expect(await listCasesOfType(operator, sender)).toMatchObject([{ status: 'open' }]);
  });

  it.each(['release', 'refund'])('refuses a %s while its match is open', async (action) => {
    const transfer = await sendToName(await createSender(), LISTED_NAME);

    expect((await decideTransfer(transfer, action)).body.code).toBe('transfer_held');
  });

  it("does not hold the sender's other recipients", async () => {
    const sender = await createSender();
    await sendToName(sender, LISTED_NAME);

    expect((await sendToName(sender, 'Grace Wanjiru')).status).toBe('processing');
  });

  it('is paid once it is cleared and released', async () => {
    const sender = await createSender();
    const transfer = await sendToName(sender, LISTED_NAME);

    await decideMatch(operator, sender, 'cleared');
    await decideTransfer(transfer, 'release').expect(200);
    await server.runJobs();

    expect((await getTransfer(sender, transfer)).status).toBe('paid_out');
  });

  it('is not flagged again for the same person and entry', async () => {
    const sender = await createSender();
    await sendToName(sender, LISTED_NAME);
    await decideMatch(operator, sender, 'cleared');

    expect((await sendToName(sender, 'Marzipanov Zoltan')).status).toBe('processing');
  });
});

describe('a confirmed match', () => {
  async function confirmRecipient() {
    const sender = await createSender();
    const transfer = await sendToName(sender, LISTED_NAME);
    await decideMatch(operator, sender, 'confirmed');
    return { sender, transfer };
  }

  it('freezes the account, which staff cannot undo', async () => {
    const { sender } = await confirmRecipient();

    const { body } = await operator.post(`/operator/customers/${sender.id}/unfreeze`, {});

    expect(body.code).toBe('frozen_for_sanctions');
    expect((await sender.get('/me')).body.isFrozen).toBe(true);
  });

  it.each(['release', 'refund'])('keeps the funds held against a %s', async (action) => {
    const { sender, transfer } = await confirmRecipient();

    await decideTransfer(transfer, action).expect(409);

    expect((await getTransfer(sender, transfer)).status).toBe('flagged');
  });

  it('allows a refund once its frozen assets case is lifted', async () => {
    const { sender, transfer } = await confirmRecipient();

    await decideMatch(operator, sender, 'lifted');

    expect((await decideTransfer(transfer, 'refund')).body.status).toBe('refunded');
  });
});

describe('a configuration that requires a list', () => {
  const startStrictServer = () =>
    startIsolatedServer({ config: { isSanctionsListRequired: true } });
  const sendOrdinaryTransfer = async (strictServer) =>
    sendToName(await createSender({}, strictServer), 'Grace Wanjiru');

  it('flags transfers from the moment that the list is 7 days old', async () => {
    const strictServer = await startStrictServer();
    strictServer.clock.advanceBy({ hours: 7 * 24 - 1 });
    await strictServer.runJobs();
    const earlierTransfer = await sendOrdinaryTransfer(strictServer);

    strictServer.clock.advanceBy({ hours: 1 });

    expect(earlierTransfer.status).toBe('processing');
    expect((await sendOrdinaryTransfer(strictServer)).status).toBe('flagged');
  });

  it('pays out without a list only after an operator releases the transfer', async () => {
    const strictServer = await startStrictServer();
    const reviewer = await strictServer.createOperator();
    await executeStatement(strictServer.context, sql`DELETE FROM sanctions_list`);
    const transfer = await sendOrdinaryTransfer(strictServer);

    await decideTransfer(transfer, 'release', reviewer).expect(200);
    await strictServer.runJobs();

    expect((await reviewer.get(`/operator/transfers/${transfer.id}`)).body).toMatchObject({
      status: 'paid_out',
      flagReason: 'sanctions_list_outdated',
    });
  });
});
