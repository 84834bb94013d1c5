import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSession } from '../../src/modules/identity/sessions/tokens.js';
import { settleAllDueInterest } from '../../src/modules/saving/vault/interestService.js';
import { resetPrices, setPrices } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { placeTrade } from '../support/trades.js';
import { depositToVault, withdrawFromVault } from '../support/vault.js';

const { context, clock, createApprovedUser, createClient } = await startTestServer();

let trader;

beforeEach(async () => {
  await resetPrices(context);
  trader = await createApprovedUser({ balances: { AUD: '40000' } });
});

/** Moves the clock, and renews the prices and the session. */
async function setTime(instant) {
  clock.freezeAt(instant);
  await resetPrices(context);
  trader = { ...trader, ...createClient(await createSession(context, trader.id)) };
}

async function getReport(financialYear = 2026, user = trader) {
  return (await user.get(`/capital-gains/${financialYear}`).expect(200)).body;
}

async function tradeBitcoin(side, baseAmount, aud = '100000') {
  await setPrices(context, { BTC: aud });
  await placeTrade(trader, { side, baseAmount });
}

/** Buys and deposits 1 ETH on 1 June 2026, which earns 0.00328767 ETH on 1 July. */
async function earnInterest() {
  await placeTrade(trader, { base: 'ETH', baseAmount: '1' });
  await depositToVault(trader, '1');
  await setTime('2026-07-01T02:00:00Z');
  await settleAllDueInterest(context);
}

describe('GET /capital-gains/{financialYear}', () => {
  it('matches a sale first in, first out', async () => {
    await tradeBitcoin('buy', '0.1');
    await tradeBitcoin('buy', '0.1', '105000');
    await tradeBitcoin('sell', '0.15', '110000');

    expect(await getReport()).toMatchObject({
      items: [
        { amount: '0.10000000', costAud: '10030.00', proceedsAud: '10967.00', gainAud: '937.00' },
        { amount: '0.05000000', costAud: '5265.75', proceedsAud: '5483.50', gainAud: '217.75' },
      ],
      proceedsAud: '16450.50',
      costAud: '15295.75',
      gainAud: '1154.75',
    });
  });

  it('continues from the units that earlier years left', async () => {
    await tradeBitcoin('buy', '0.1');
    await tradeBitcoin('buy', '0.1', '105000');
    await setTime('2026-06-30T23:59:59+10:00');
    await tradeBitcoin('sell', '0.15');
    await setTime('2026-07-01T00:00:00+10:00');
    await tradeBitcoin('sell', '0.05');

    expect((await getReport(2026)).costAud).toBe('15295.75');
    expect((await getReport(2027)).items).toMatchObject([
      { acquiredDate: '2026-06-01', disposedDate: '2026-07-01', costAud: '5265.75' },
    ]);
  });

  it("loses no cent of a purchase that is sold in parts, and agrees with the portfolio's gain", async () => {
    await placeTrade(trader, { base: 'XRP', baseAmount: '31' });
    for (const baseAmount of ['10.3', '10.3', '10.4']) {
      await placeTrade(trader, { base: 'XRP', side: 'sell', baseAmount });
    }

    const { costAud, gainAud } = await getReport();

    expect(costAud).toBe('99.50');
    expect((await trader.get('/portfolio')).body.realisedGainAud).toBe(gainAud);
  });

  it('counts 12 months from the day after the anniversary', async () => {
    await tradeBitcoin('buy', '0.2');
    await setTime('2027-06-01T23:59:00+10:00');
    await tradeBitcoin('sell', '0.1');
    await setTime('2027-06-02T00:00:00+10:00');
    await tradeBitcoin('sell', '0.1', '110000');

    expect(await getReport(2027)).toMatchObject({
      items: [{ isHeldOver12Months: false }, { isHeldOver12Months: true }],
      shortTermGainAud: '-60.00',
      longTermGainAud: '937.00',
    });
  });

  it('treats a swap as a disposal, whose value is the cost of the asset received', async () => {
    await placeTrade(trader, { base: 'USDT', baseAmount: '1000' });
    const swap = await placeTrade(trader, { base: 'ETH', quote: 'USDT', quoteAmount: '1000' });
    await placeTrade(trader, { base: 'ETH', side: 'sell', baseAmount: swap.baseAmount });

    expect((await getReport()).items).toMatchObject([
      { type: 'swap', asset: 'USDT', costAud: '1504.50', proceedsAud: '1500.00' },
      { type: 'sale', asset: 'ETH', costAud: '1500.00' },
    ]);
  });

  it('treats interest as income when paid, and a vault move as no disposal', async () => {
    await earnInterest();
    await withdrawFromVault(trader, '1');

    expect(await getReport(2026)).toMatchObject({ items: [], interestIncomeAud: '0.00' });
    expect(await getReport(2027)).toMatchObject({
      items: [],
      interestPayments: [{ amount: '0.00328767', paidDate: '2026-07-01' }],
      interestIncomeAud: '16.43',
    });
  });

  it('uses the income as the cost of the units paid as interest', async () => {
    await earnInterest();
    await withdrawFromVault(trader, '1.00328767');
    await placeTrade(trader, { base: 'ETH', side: 'sell', baseAmount: '1.00328767' });

    expect((await getReport(2027)).items[1]).toMatchObject({
      acquiredDate: '2026-07-01',
      costAud: '16.43',
    });
  });

  it('gives units without a purchase no date and no cost', async () => {
    const holder = await createApprovedUser({ balances: { AUD: '20000', BTC: '0.1' } });
    await placeTrade(holder, { baseAmount: '0.1' });
    await placeTrade(holder, { side: 'sell', baseAmount: '0.15' });

    expect((await getReport(2026, holder)).items).toMatchObject([
      { amount: '0.10000000', costAud: '10030.00' },
      { amount: '0.05000000', acquiredDate: null, costAud: '0.00', proceedsAud: '4985.00' },
    ]);
  });

  it('lists forfeited dust with no proceeds', async () => {
    const holder = await createApprovedUser({ balances: { XRP: '0.001' } });
    await holder.post('/me/forfeitures').expect(200);

    expect((await getReport(2026, holder)).items).toMatchObject([
      { type: 'forfeiture', proceedsAud: '0.00', gainAud: '0.00' },
    ]);
  });
});

describe('GET /capital-gains/{financialYear}/csv', () => {
  const downloadInFrench = async (path) =>
    (await trader.get(path).set('Accept-Language', 'fr').expect(200)).text;

  it('has the disposals and interest in the language of the request, with a loss as a number', async () => {
    await earnInterest();
    await tradeBitcoin('buy', '0.1');
    await tradeBitcoin('sell', '0.1');

    const text = await downloadInFrench('/capital-gains/2027/csv');

    expect(parse(text, { bom: true, columns: true })).toMatchObject([
      { Type: 'Vente', 'Gain ou perte (AUD)': '-60.00', 'Détenu plus de 12 mois': 'Non' },
      { Type: 'Intérêts', 'Revenu d’intérêts (AUD)': '16.43' },
    ]);
  });

  it('has the universal layout in English and UTC, whatever the language', async () => {
    await earnInterest();
    await placeTrade(trader, { base: 'USDT', baseAmount: '1000' });
    await placeTrade(trader, { base: 'ETH', quote: 'USDT', quoteAmount: '500' });
    await placeTrade(trader, { base: 'USDT', side: 'sell', baseAmount: '100' });

    const text = await downloadInFrench('/capital-gains/2027/csv?layout=universal');

    expect(text.trimEnd().split('\r\n')).toEqual([
      'Date,Sent Amount,Sent Currency,Received Amount,Received Currency,Fee Amount,Fee Currency,Net Worth Amount,Net Worth Currency,Label,Description,TxHash',
      '2026-07-01 02:00:00,,,0.00328767,ETH,,,16.43,AUD,lending interest,Vault interest,',
      '2026-07-01 02:00:00,1504.50,AUD,1000.00000000,USDT,,,1504.50,AUD,,Buy,',
      '2026-07-01 02:00:00,500.00000000,USDT,0.14955134,ETH,,,750.00,AUD,,Swap,',
      '2026-07-01 02:00:00,100.00000000,USDT,149.55,AUD,,,149.55,AUD,,Sell,',
    ]);
  });
});
