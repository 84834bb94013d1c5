import { describe, expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/runJobs.js';
import { listCases, requestCaseResolution } from '../support/cases.js';
import { createFunding, getFunding } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';
import {
  confirmQuote,
  createQuote,
  createRecipient,
  sendAndPayOut,
  sendTransfer,
} from '../support/transfers.js';

const server = await startTestServer();
const { context, clock, gateways, createApprovedUser, createOperator } = server;
const operator = await createOperator();

const createSender = () => createApprovedUser({ balances: { AUD: '20000' } });

/** Sends each amount an hour after the last, which the velocity rule allows. */
async function sendHourly(sender, amountsAud) {
  for (const sendAud of amountsAud) {
    await sendAndPayOut(server, sender, { sendAud });
    clock.advanceBy({ hours: 1 });
  }
}

async function payByCard(user, amountAud, gatewayMethod = 'approvePayment') {
  const { processorRef } = await createFunding(user, amountAud);
  gateways.funding[gatewayMethod](processorRef);
  await runQueuedJobs(context);
}

async function listCaseTypes(customer) {
  return (await listCases(operator, customer)).map(({ type }) => type);
}

async function getSubject({ id }) {
  return (await operator.get(`/operator/cases/${id}`).expect(200)).body.subject;
}

describe('transfers that add up', () => {
  it.each([
    [['6000', '4000'], ['split_transfers']],
    [['6000', '3999.99'], []],
    [['10000'], ['flagged_transfer']],
  ])('%j within 24 hours have the cases %j', async (amountsAud, expectedTypes) => {
    const sender = await createSender();

    await sendHourly(sender, amountsAud);

    expect(await listCaseTypes(sender)).toEqual(expectedTypes);
  });

  it.each([
    [{ hours: 23, minutes: 59 }, ['split_transfers']],
    [{ hours: 24 }, []],
  ])('%j apart have the cases %j, however late the job runs', async (gap, expectedTypes) => {
    const sender = await createSender();
    await sendTransfer(sender, { sendAud: '6000' });
    clock.advanceBy(gap);
    await sendTransfer(sender, { sendAud: '4000' });
    clock.advanceBy({ days: 2 });

    await runQueuedJobs(context);

    expect(await listCaseTypes(sender)).toEqual(expectedTypes);
  });

  it('are paid, and all join one case as its evidence', async () => {
    const sender = await createSender();

    await sendHourly(sender, ['6000', '4000', '500']);

    const cases = await listCases(operator, sender);
    expect(cases).toMatchObject([{ details: { count: 3, amountAud: '10500.00' } }]);
    expect((await getSubject(cases[0])).transfers).toMatchObject(
      ['500.00', '4000.00', '6000.00'].map((sendAud) => ({ sendAud, status: 'paid_out' })),
    );
  });

  it.each([
    [['500'], ['closed']],
    [
      ['500', '9500'],
      ['open', 'closed'],
    ],
  ])('after a review, %j leaves the cases %j', async (amountsAud, expectedStatuses) => {
    const sender = await createSender();
    await sendHourly(sender, ['6000', '4000']);
    const [staffCase] = await listCases(operator, sender);
    await requestCaseResolution(operator, staffCase, 'no_concern').expect(200);

    await sendHourly(sender, amountsAud);

    const cases = await listCases(operator, sender);
    expect(cases.map(({ status }) => status)).toEqual(expectedStatuses);
  });
});

describe('one account with many senders', () => {
  async function sendFromNewSenders(senderCount, getDestination) {
    for (let index = 0; index < senderCount; index += 1) {
      const sender = await createSender();
      await sendTransfer(sender, { sendAud: '100', ...(await getDestination(sender, index)) });
    }
    await runQueuedJobs(context);
  }

  it.each([
    [4, []],
    [5, ['shared_account']],
  ])('a wallet that %i customers pay has the cases %j', async (senderCount, expectedTypes) => {
    const payee = await createApprovedUser();

    await sendFromNewSenders(senderCount, () => ({ handle: payee.handle }));

    expect(await listCaseTypes(payee)).toEqual(expectedTypes);
  });

  it('has one case for a mobile number, whatever the name and method', async () => {
    await sendFromNewSenders(6, async (sender, index) => {
      const variant = index % 2 ? { name: 'G Otieno', method: 'cash', providerCode: null } : {};
      const { id } = await createRecipient(sender, { accountNumber: '0722 000 111', ...variant });
      return { recipientId: id };
    });

    const { body } = await operator.get('/operator/cases').query({ queue: 'monitoring' });
    expect(body.items.filter(({ subjectId }) => subjectId === '+254722000111')).toMatchObject([
      { type: 'shared_account', details: { count: 6, amountAud: '600.00' } },
    ]);
  });
});

describe('card money', () => {
  it.each([
    { cardAud: '6000', sendAud: '5000.01', days: 6, expectedTypes: ['first_week_card_money'] },
    { cardAud: '6000', sendAud: '5000', days: 6, expectedTypes: [] },
    { cardAud: '5000', sendAud: '6000', days: 6, expectedTypes: [] },
    { cardAud: '6000', sendAud: '6000', days: 7, expectedTypes: [] },
  ])(
    'of $cardAud, with $sendAud sent after $days days, has the cases $expectedTypes',
    async ({ cardAud, sendAud, days, expectedTypes }) => {
      const sender = await createSender();
      const payee = await createApprovedUser();
      await payByCard(sender, cardAud);
      clock.advanceBy({ days });

      await sendAndPayOut(server, sender, { sendAud, handle: payee.handle });

      expect(await listCaseTypes(sender)).toEqual(expectedTypes);
    },
  );

  it('counts a transfer by card once the card has paid', async () => {
    const sender = await createApprovedUser();
    const quote = await createQuote(sender, { sendAud: '9900' });
    const { body } = await confirmQuote(sender, quote, { paymentMethod: 'card' }).expect(201);
    await runQueuedJobs(context);
    expect(await listCaseTypes(sender)).toEqual([]);

    gateways.funding.approvePayment((await getFunding(sender, body.fundingId)).processorRef);
    await server.runJobs();

    expect(await listCaseTypes(sender)).toEqual(['first_week_card_money']);
  });

  it('opens a case at the third decline in 24 hours', async () => {
    const customer = await createApprovedUser();
    await payByCard(customer, '10', 'declinePayment');
    await payByCard(customer, '20', 'declinePayment');
    expect(await listCaseTypes(customer)).toEqual([]);

    await payByCard(customer, '30', 'declinePayment');

    const cases = await listCases(operator, customer);
    expect(cases).toMatchObject([{ type: 'declined_cards', details: { amountAud: '60.00' } }]);
    expect((await getSubject(cases[0])).declines).toHaveLength(3);
  });
});
