import { expect, it } from 'vitest';
import { listCases } from '../support/cases.js';
import { receiveEmails } from '../support/emails.js';
import { startTestServer } from '../support/testServer.js';
import { confirmQuote, createQuote } from '../support/transfers.js';

const server = await startTestServer();
const operator = await server.createOperator();

it('stops a quoted transfer until staff unfreeze the account', async () => {
  const customer = await server.createApprovedUser({ balances: { AUD: '500' } });
  const quote = await createQuote(customer, { sendAud: '100' });

  await customer.post('/me/freeze').expect(200);

  expect((await confirmQuote(customer, quote)).body.code).toBe('account_frozen');
  await operator.post(`/operator/customers/${customer.id}/unfreeze`).expect(200);
  await confirmQuote(customer, quote).expect(201);
});

it('tells staff and the owner once when it is repeated', async () => {
  const customer = await server.createUser();

  await customer.post('/me/freeze').expect(200);
  await customer.post('/me/freeze').expect(200);

  expect(await listCases(operator, customer)).toMatchObject([{ type: 'self_freeze' }]);
  expect(await receiveEmails(server, customer.email)).toMatchObject([
    { subject: 'Your account is frozen' },
  ]);
});
