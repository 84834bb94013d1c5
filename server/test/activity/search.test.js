import { describe, expect, it } from 'vitest';
import { recordActivities } from '../../src/modules/core/activity/service.js';
import { Big } from '../../src/utils/amounts.js';
import { buildActivity } from '../support/activities.js';
import { startTestServer } from '../support/testServer.js';
import { sendTransfer } from '../support/transfers.js';

const { context, createApprovedUser, createUser } = await startTestServer();

const user = await createUser();
const match = buildActivity(user, {
  type: 'transfer',
  counterpartyName: "Aïssatou N'Diaye",
  amount: new Big('1200.50'),
  counterAmount: new Big('471000'),
  counterCurrency: 'XOF',
  reference: 'BOAB-7K2M-Q9XW',
  paymentReference: 'Student 4471',
});
await recordActivities(context, [
  match,
  buildActivity(user, { counterpartyName: 'Grace Otieno', reference: 'BOAB-BBBB-CCCC' }),
  { ...match, userId: (await createUser()).id },
]);

const search = async (client, query) =>
  (await client.get('/activity').query(query).expect(200)).body;

describe('GET /activity?query', () => {
  it.each([
    'aissatou',
    'NDIAYE aïss',
    'n’diaye',
    '1200.5',
    '$1,200.50',
    '1 200,50 $',
    'XOF 471,000',
    '471.000 FCFA',
    'boab 7k2m q9xw',
    'BOAB-7K2M',
    '7k2mq9',
    'q9xw',
    'student 4471',
  ])("finds only the user's own event by %s", async (query) => {
    expect((await search(user, { query })).items).toMatchObject([{ resourceId: match.resourceId }]);
  });

  it.each(['aissatou otieno', '1200', 'BOAB-7K2M-CCCC', '%', '1..2,,'])(
    'finds nothing by %s',
    async (query) => {
      expect(await search(user, { query })).toEqual({ items: [], nextCursor: null });
    },
  );

  it.each([
    ['bitcoin', ['BCH', 'BTC']],
    ['Bitcoin Cash', ['BCH']],
    ['btc', ['BTC']],
    ['ether', ['ETH']],
    ['bi', []],
  ])('finds the events of an asset by %s', async (query, expectedAssets) => {
    const trader = await createUser();
    await recordActivities(
      context,
      ['BTC', 'BCH', 'ETH'].map((currency) => buildActivity(trader, { type: 'trade', currency })),
    );

    const { items } = await search(trader, { query });

    expect(items.map((item) => item.currency)).toEqual(expectedAssets);
  });

  it('pages through several names, newest first', async () => {
    const sender = await createUser();
    const names = ['Grace Otieno', 'Peter Otieno', 'Kofi Mensah', 'Grace Otieno'];
    await recordActivities(
      context,
      names.map((counterpartyName) => buildActivity(sender, { counterpartyName })),
    );

    const first = await search(sender, { query: 'otieno', limit: 2 });
    const second = await search(sender, { query: 'otieno', limit: 2, cursor: first.nextCursor });

    expect([...first.items, ...second.items].map((item) => item.counterpartyName)).toEqual([
      'Grace Otieno',
      'Peter Otieno',
      'Grace Otieno',
    ]);
  });

  it('finds a transfer by the reference on its receipt', async () => {
    const sender = await createApprovedUser({ balances: { AUD: '100' } });
    const { id, reference } = await sendTransfer(sender, { sendAud: '100' });

    expect((await search(sender, { query: reference })).items).toMatchObject([{ resourceId: id }]);
  });
});
