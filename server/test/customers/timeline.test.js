import { describe, expect, it } from 'vitest';
import { createFunding } from '../support/fundings.js';
import { placeOrder } from '../support/orders.js';
import { logIn } from '../support/security.js';
import { startTestServer } from '../support/testServer.js';
import { placeTrade } from '../support/trades.js';
import { sendTransfer } from '../support/transfers.js';
import { depositToVault } from '../support/vault.js';

const server = await startTestServer();
const { clock, createApprovedUser, createOperator } = server;
const operator = await createOperator();

const getPath = (user, suffix) => `/operator/customers/${user.id}/${suffix}`;
const addNote = (user, text) => operator.post(getPath(user, 'notes'), { text });

async function readTimeline(user, query = {}) {
  return (await operator.get(getPath(user, 'timeline')).query(query).expect(200)).body;
}

/** Creates one event of each kind, a second apart. */
async function createActiveCustomer() {
  const user = await createApprovedUser({ balances: { AUD: '5000', ETH: '1' } });
  const steps = [
    () => createFunding(user),
    () => logIn(server, user).expect(200),
    () => sendTransfer(user, { sendAud: '100' }),
    () => placeOrder(user),
    () => addNote(user, 'Called about an order').expect(204),
    () => placeTrade(user, { quoteAmount: '100' }),
    () => depositToVault(user, '0.5'),
    () => operator.post(getPath(user, 'freeze')).expect(200),
  ];
  for (const runStep of steps) {
    clock.advanceBy({ seconds: 1 });
    await runStep();
  }
  return user;
}

const getKind = ({ type, activity }) => activity?.type ?? type;

describe('the timeline', () => {
  it('has every kind of event, newest first', async () => {
    const { items } = await readTimeline(await createActiveCustomer());

    expect(items.slice(0, 8).map(getKind)).toEqual([
      'auditEntry',
      'vault',
      'trade',
      'note',
      'order',
      'transfer',
      'signIn',
      'funding',
    ]);
  });

  it.each([1, 3])('pages by %i without a gap or a repeat while events arrive', async (limit) => {
    const user = await createActiveCustomer();
    const expectedItems = (await readTimeline(user)).items;

    const items = [];
    let cursor;
    do {
      const page = await readTimeline(user, { limit, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
      await addNote(user, 'A later note').expect(204);
    } while (cursor);

    expect(items).toEqual(expectedItems);
  });

  it('opens the record of each event', async () => {
    const user = await createActiveCustomer();
    const { items } = await readTimeline(user);

    const subjectsByKind = {};
    for (const event of items) {
      const { body } = await operator.get(getPath(user, `timeline/${event.id}`)).expect(200);
      expect(body.event).toEqual(event);
      subjectsByKind[getKind(event)] = body.subject;
    }

    expect(subjectsByKind).toMatchObject({
      funding: { amountAud: '200.00', status: 'pending' },
      trade: { base: 'BTC', quoteAmount: '100.00' },
    });
  });

  it("responds with 404 for another customer's event", async () => {
    const [user, otherUser] = [await createApprovedUser(), await createApprovedUser()];
    await addNote(user, 'Earlier');
    await addNote(otherUser, 'Later');
    const [event] = (await readTimeline(otherUser)).items;

    expect((await operator.get(getPath(user, `timeline/${event.id}`))).status).toBe(404);
  });
});

describe('the identity of a caller', () => {
  it('has the date of birth, phone and address', async () => {
    const user = await createApprovedUser();
    await user.put('/me/phone', { phone: '0491 570 156' }).expect(200);
    const { identity, addresses } = (await user.get('/me/details')).body;

    const { body } = await operator.get(getPath(user, 'identity')).expect(200);

    expect(body).toMatchObject({
      dob: identity.dob,
      phone: '+61 491 570 156',
      address: addresses[0].address,
    });
  });

  it('audits each view, and keeps it out of the timeline', async () => {
    const user = await createApprovedUser();
    const timeline = await readTimeline(user);

    await operator.get(getPath(user, 'identity')).expect(200);

    const { body } = await operator.get('/operator/audit-log').query({ customerId: user.id });
    expect(body.items[0]).toMatchObject({ action: 'kyc_viewed', operatorId: operator.id });
    expect(await readTimeline(user)).toEqual(timeline);
  });
});

describe('notes', () => {
  it('are listed newest first, with their author', async () => {
    const user = await createApprovedUser();
    await addNote(user, 'First').expect(204);
    await addNote(user, ' Second\n').expect(204);

    const { body } = await operator.get(getPath(user, 'notes')).expect(200);

    expect(body.items).toMatchObject([
      { text: 'Second', authorEmail: operator.email },
      { text: 'First' },
    ]);
  });

  it("are refused on the operator's own account", async () => {
    expect((await addNote(operator, 'Trustworthy')).body.code).toBe('own_account');
  });
});
