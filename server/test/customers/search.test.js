import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

const { createApprovedUser, createOperator, createUser, runJobs } = await startTestServer();
const operator = await createOperator();
const customer = await createApprovedUser({
  email: 'amina.okello+boab@my-mail.test',
  handle: 'mama_amina',
  legalName: 'Nakato Okello',
  balances: { AUD: '200' },
});

async function searchCustomers(query, pageQuery) {
  const { body } = await operator
    .get('/operator/customers')
    .query({ query, ...pageQuery })
    .expect(200);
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

  describe('by name', async () => {
    const { id } = await createApprovedUser({ legalName: 'Émile Kouamé-Traoré N’Guessan' });

    it.each(['nguessan', 'traore', 'Emile N', "N'GUESSAN, Emile", 'émile kouamé traoré ngu'])(
      'finds the customer by %j',
      async (query) => {
        expect(await findCustomerIds(query)).toEqual([id]);
      },
    );
  });

  describe('by recipient', async () => {
    const sender = await createApprovedUser();
    const account = { countryCode: 'KE', method: 'cash', accountNumber: '0722 987 654' };
    await sender.post('/recipients', { name: 'Njeri Mwangi', ...account }).expect(201);

    it.each([
      ['mwangi', 'Njeri Mwangi'],
      ['0722 987 654', '+254722987654'],
      ['+254 722 987654', '+254722987654'],
      ['987654', '+254722987654'],
    ])('finds the sender by %j', async (query, matchedText) => {
      expect((await searchCustomers(query)).items).toMatchObject([{ id: sender.id, matchedText }]);
    });
  });

  it('finds a customer by both their former and their new handle', async () => {
    const user = await createUser({ handle: 'former_name' });
    await user.patch('/me', { handle: 'latest_name' }).expect(200);

    expect(await findCustomerIds('former_name')).toEqual([user.id]);
    expect(await findCustomerIds('latest_name')).toEqual([user.id]);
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
    ['cut short', (reference) => reference.slice(0, -2)],
    ['from its middle', (reference) => reference.slice(6, -1)],
    ['without its prefix or separators', (reference) => reference.replace(/BOAB|-/g, '')],
  ])('finds a transfer and its sender by a reference %s', async (_description, toQuery) => {
    const transfer = await sendTransfer(customer, { sendAud: '20' });

    const result = await searchCustomers(toQuery(transfer.reference));

    expect(result).toMatchObject({ items: [{ id: customer.id }], transfer: { id: transfer.id } });
  });

  it("finds a transfer by the provider's reference", async () => {
    const sender = await createApprovedUser({ balances: { AUD: '20' } });
    const { id } = await sendTransfer(sender, { sendAud: '20' });
    await runJobs();
    const { body: transfer } = await sender.get(`/transfers/${id}`);

    expect((await searchCustomers(transfer.payoutRef)).transfers).toMatchObject([{ id }]);
  });

  it('pages through every match once', async () => {
    const fields = { legalName: 'Zawadi Zawadina' };
    const userIds = [];
    for (const index of [1, 2, 3]) {
      userIds.push((await createApprovedUser({ ...fields, handle: `zawadi_z${index}z` })).id);
      userIds.push((await createApprovedUser(fields)).id);
    }

    const firstPage = await searchCustomers('zawadi', { limit: 4 });
    const secondPage = await searchCustomers('zawadi', { limit: 4, cursor: firstPage.nextCursor });

    const foundIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(foundIds.toSorted()).toEqual(userIds.toSorted());
    expect(secondPage.nextCursor).toBeNull();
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
