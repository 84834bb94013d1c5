import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient } = await startTestServer();

async function getFieldByCountry(field) {
  const { body } = await anonymousClient.get('/corridors').expect(200);
  return Object.fromEntries(body.items.map((corridor) => [corridor.countryCode, corridor[field]]));
}

it('lists the 15 destinations and Australia with their payout currencies', async () => {
  expect(await getFieldByCountry('payoutCurrency')).toEqual({
    BJ: 'XOF',
    BF: 'XOF',
    CI: 'XOF',
    SN: 'XOF',
    CM: 'XAF',
    CD: 'USD',
    LR: 'USD',
    GH: 'GHS',
    GN: 'GNF',
    KE: 'KES',
    MW: 'MWK',
    RW: 'RWF',
    TZ: 'TZS',
    UG: 'UGX',
    ZM: 'ZMW',
    AU: 'AUD',
  });
});

it('offers every method in Africa and only banks in Australia', async () => {
  expect(await getFieldByCountry('methods')).toMatchObject({
    KE: ['mobile_money', 'bank', 'cash'],
    AU: ['bank'],
  });
});

it('states the decimals of each payout currency', async () => {
  expect(await getFieldByCountry('payoutDecimals')).toMatchObject({ KE: 0, SN: 0, GH: 2, AU: 2 });
});
