import { describe, expect, it } from 'vitest';
import { createBankDeposit } from '../support/bankDeposits.js';
import {
  buildProblemReport,
  listCases,
  makeComplaint,
  openStuckPayoutCase,
  requestCaseResolution,
} from '../support/cases.js';
import { receiveEmails } from '../support/emails.js';
import { createFunding } from '../support/fundings.js';
import { startTestServer } from '../support/testServer.js';
import { placeTrade } from '../support/trades.js';
import { sendTransfer } from '../support/transfers.js';

const server = await startTestServer();
const operator = await server.createOperator();

const createCustomer = () => server.createApprovedUser({ balances: { AUD: '1000' } });
const getCase = async (customer, { id }) => (await customer.get(`/cases/${id}`).expect(200)).body;
const sendReply = ({ id }, text = 'We have refunded the fee.') =>
  operator.post(`/operator/cases/${id}/replies`, { text });
const sendMessage = (customer, { id }, text) => customer.post(`/cases/${id}/messages`, { text });

async function reportProblem(customer, ...report) {
  return (await customer.post('/cases', buildProblemReport(...report)).expect(201)).body;
}

async function createComplaint() {
  const customer = await createCustomer();
  return { customer, complaint: await makeComplaint(customer) };
}

describe('a problem report', () => {
  it.each([
    ['transfer', (customer) => sendTransfer(customer, { sendAud: '100' })],
    ['funding', (customer) => createFunding(customer, '100')],
    ['bank_deposit', (customer) => createBankDeposit(server, customer)],
    ['trade', (customer) => placeTrade(customer, { quoteAmount: '100' })],
  ])('about a %s has a number and names its reference', async (resourceType, createResource) => {
    const customer = await createCustomer();
    const resource = await createResource(customer);

    expect(await reportProblem(customer, resourceType, resource)).toMatchObject({
      number: expect.stringMatching(/^C-\d+$/),
      status: 'open',
      subject: { resourceType, reference: resource.reference, amountAud: '100.00' },
      messages: [{ isFromStaff: false, text: 'It has not arrived.' }],
    });
  });

  it('joins the open report about the same transfer', async () => {
    const customer = await createCustomer();
    const transfer = await sendTransfer(customer, { sendAud: '100' });
    const { id } = await reportProblem(customer, 'transfer', transfer, 'First');

    expect(await reportProblem(customer, 'transfer', transfer, 'Second')).toMatchObject({
      id,
      messages: [{ text: 'First' }, { text: 'Second' }],
    });
  });

  it('of a payee is separate from that of the sender', async () => {
    const [sender, payee] = [await createCustomer(), await createCustomer()];
    const transfer = await sendTransfer(sender, { handle: payee.handle, sendAud: '100' });
    await reportProblem(sender, 'transfer', transfer, 'From the sender');

    expect(await reportProblem(payee, 'transfer', transfer, 'From the payee')).toMatchObject({
      subject: { amountAud: '96.00' },
      messages: [{ text: 'From the payee' }],
    });
  });
});

describe('a complaint', () => {
  it('is due in 30 days', async () => {
    const { createdAt, dueAt } = (await createComplaint()).complaint;

    expect(Date.parse(dueAt) - Date.parse(createdAt)).toBe(30 * 24 * 3_600_000);
  });

  it('is acknowledged by an email that names the next step', async () => {
    const { customer, complaint } = await createComplaint();

    const { text } = (await receiveEmails(server, customer.email)).at(-1);

    expect(text).toContain(complaint.number);
    expect(text).toContain('Australian Financial Complaints Authority');
  });

  it('opens once when its request is repeated', async () => {
    const { customer, complaint } = await createComplaint();

    expect(await makeComplaint(customer)).toEqual(complaint);
  });

  it('is refused while the customer has 10 open cases', async () => {
    const customer = await server.createUser({ isFrozen: true });
    for (let index = 0; index < 10; index += 1) await makeComplaint(customer, `Number ${index}`);

    const { body } = await customer.post('/cases', { type: 'complaint', text: 'More' }).expect(422);

    expect(body.code).toBe('too_many_open_cases');
  });
});

describe('a reply of staff', () => {
  it('reaches the case, the notifications and the inbox, once if repeated', async () => {
    const { customer, complaint } = await createComplaint();

    await sendReply(complaint).expect(200);
    await sendReply(complaint).expect(200);

    expect(await getCase(customer, complaint)).toMatchObject({
      status: 'answered',
      messages: [{ isFromStaff: false }, { isFromStaff: true, text: 'We have refunded the fee.' }],
    });
    const { items } = (await customer.get('/notifications')).body;
    expect(items.filter(({ type }) => type === 'case_replied')).toMatchObject([
      { resourceId: complaint.id },
    ]);
    expect(await receiveEmails(server, customer.email)).toContainEqual(
      expect.objectContaining({ text: expect.stringContaining('We have refunded the fee.') }),
    );
  });

  it("waits for staff again after the customer's reply", async () => {
    const { customer, complaint } = await createComplaint();
    await sendReply(complaint).expect(200);

    await sendMessage(customer, complaint, 'It is not there.').expect(200);

    expect(await listCases(operator, customer)).toContainEqual(
      expect.objectContaining({ id: complaint.id, isAnswered: false }),
    );
  });

  it("is refused on the operator's own case", async () => {
    const { body } = await sendReply(await makeComplaint(operator)).expect(422);

    expect(body.code).toBe('own_case');
  });
});

describe('closing a case', () => {
  it('needs a reply first', async () => {
    const { customer, complaint } = await createComplaint();

    const { body } = await requestCaseResolution(operator, complaint, 'resolved').expect(409);

    expect(body.code).toBe('case_unanswered');
    expect((await getCase(customer, complaint)).status).toBe('open');
  });

  it('ends the conversation for both sides', async () => {
    const { customer, complaint } = await createComplaint();
    await sendReply(complaint).expect(200);

    await requestCaseResolution(operator, complaint, 'resolved').expect(200);

    expect((await sendMessage(customer, complaint, 'Hello')).body.code).toBe('case_closed');
    expect((await sendReply(complaint, 'Hello')).body.code).toBe('case_closed');
  });
});

describe('what a customer sees', () => {
  it('has no note, reason or staff address', async () => {
    const { customer, complaint } = await createComplaint();
    await operator.post(`/operator/cases/${complaint.id}/notes`, { text: 'Internal' }).expect(200);
    await sendReply(complaint).expect(200);
    await requestCaseResolution(operator, complaint, 'resolved').expect(200);

    const { body, text } = await customer.get(`/cases/${complaint.id}`).expect(200);

    expect(body.status).toBe('closed');
    for (const secret of ['Internal', 'Confirmed by phone', operator.email, operator.id]) {
      expect(text).not.toContain(secret);
    }
  });

  it('has no case of another type', async () => {
    const { customer, complaint } = await createComplaint();
    const staffCase = await openStuckPayoutCase(server, customer);

    expect((await customer.get('/cases')).body.items).toMatchObject([{ id: complaint.id }]);
    await customer.get(`/cases/${staffCase.id}`).expect(404);
    await sendMessage(customer, staffCase, 'Hello').expect(404);
    await sendReply(staffCase).expect(404);
  });
});
