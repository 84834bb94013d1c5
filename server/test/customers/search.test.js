import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

const { createApprovedUser, createOperator, createUser } = await startTestServer();
const operator = await createOperator();
const customer = await createApprovedUser({
  email: 'amina.okello+boab@my-mail.test',
  handle: 'mama_amina',
  legalName: 'Nakato Okello',
  balances: { AUD: '200' },
});

async function searchCustomers(query) {
  const { body } = await operator.get('/operator/customers').query({ query }).expect(200);
  return body;
}

async function findCustomerIds(query) {
  return (await searchCustomers(query)).items.map((item) => item.id);
}

const groupCharacters = (text, separator) => text.match(/.{1,4}/g).join(separator);

describe('customer search', () => {
  it.each([
    'amina.okello+boab@my-mail.test',
    ' Amina.Okello+Boab@My-Mail.test\u200E ',
    'amina dot okello plus boab at my dash mail dot test',
    'amina point okello plus boab arobase my tiret mail point test',
    'amina.ok',
    '@Mama_Amina',
    'at mama underscore amina',
    'm a m a',
    'nakato  OK',
  ])('finds the customer by %j', async (query) => {
    expect(await findCustomerIds(query)).toEqual([customer.id]);
  });

  it('finds a handle that is also the word for a symbol', async () => {
    const { id } = await createUser({ handle: 'dash' });

    expect(await findCustomerIds('dash')).toEqual([id]);
  });

  it.each(['', ' ', '-'])('finds a wallet ID in groups separated by %j', async (separator) => {
    const query = groupCharacters(customer.walletId, separator);

    expect(await findCustomerIds(query)).toEqual([customer.id]);
  });

  it.each([
    ['as shown', (reference) => reference],
    ['in lower case with spaces', (reference) => reference.toLowerCase().replaceAll('-', ' ')],
    ['without its prefix or separators', (reference) => reference.replace(/BOAB|-/g, '')],
  ])('finds a transfer and its sender by a reference %s', async (_description, toQuery) => {
    const transfer = await sendTransfer(customer, { sendAud: '20' });

    const result = await searchCustomers(toQuery(transfer.reference));

    expect(result).toMatchObject({ items: [{ id: customer.id }], transfer: { id: transfer.id } });
  });

  it('finds both parties of a transfer between two users', async () => {
    const payee = await createApprovedUser();
    const { reference } = await sendTransfer(customer, { sendAud: '20', handle: payee.handle });

    expect(await findCustomerIds(reference)).toEqual([customer.id, payee.id]);
  });

  it.each(['%', '_', '@', ' ', "' OR true --", 'nobody@boab.test'])(
    'finds nothing for %j',
    async (query) => {
      expect(await searchCustomers(query)).toEqual({ items: [], nextCursor: null });
    },
  );

  it('lists an open account before a closed one with the same email address', async () => {
    const email = 'returning@boab.test';
    const closedUser = await createUser({ email });
    await closedUser.delete('/me').expect(204);
    const openUser = await createUser({ email });

    expect((await searchCustomers(email)).items).toMatchObject([
      { id: openUser.id, closedAt: null },
      { id: closedUser.id, closedAt: expect.any(String) },
    ]);
  });

  it('lists an exact handle first among more prefix matches than it returns', async () => {
    for (let index = 0; index < 21; index += 1)
      await createUser({ email: `kofi${index}@boab.test` });
    const exactMatch = await createUser({ handle: 'kofi' });

    const customerIds = await findCustomerIds('kofi');

    expect(customerIds).toHaveLength(20);
    expect(customerIds[0]).toBe(exactMatch.id);
  });
});
