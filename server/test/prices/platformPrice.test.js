import { beforeEach, describe, expect, it } from 'vitest';
import { executeStatement, queryRow, sql } from '../../src/db/sql.js';
import { getPrice } from '../support/prices.js';
import { startTestServer } from '../support/testServer.js';
import { requestTradeQuote } from '../support/trades.js';

const { context, clock, gateways, createApprovedUser, createOperator, runJobs } =
  await startTestServer({ hasPriceHistory: true });

let customer;

beforeEach(async () => {
  await executeStatement(context, sql`TRUNCATE prices, price_history, replaced_platform_prices`);
  gateways.rate.setAssetPrice('BTC', '100000');
  await runJobs();
  customer = await createApprovedUser();
});

describe('PUT /operator/prices/EPT', () => {
  let operator;

  beforeEach(async () => {
    operator = await createOperator();
  });

  it('opens trading in EPT', async () => {
    const order = { base: 'EPT', quoteAmount: '10' };
    expect((await requestTradeQuote(customer, order)).body.code).toBe('price_stale');

    await operator.put('/operator/prices/EPT', { aud: '2' }).expect(200);

    expect((await requestTradeQuote(customer, order)).body.price).toBe('2.01');
  });

  it('sets a price that the price job keeps fresh', async () => {
    await operator.put('/operator/prices/EPT', { aud: '0.45' }).expect(200);
    clock.advanceBy({ hours: 1 });

    await runJobs();

    expect(await getPrice(customer, 'EPT')).toMatchObject({ aud: '0.45', expiresInSeconds: 60 });
  });

  it('writes the previous and the new price to the audit log', async () => {
    await operator.put('/operator/prices/EPT', { aud: '0.45' });
    await operator.put('/operator/prices/EPT', { aud: '0.5' });

    const entry = await queryRow(
      context,
      sql`SELECT operator_id, action, details FROM audit_entries ORDER BY sequence DESC LIMIT 1`,
    );
    expect(entry).toMatchObject({
      operatorId: operator.id,
      details: { previousAud: '0.45', aud: '0.5' },
    });
  });

  it.each([
    ['0', 'price_too_low'],
    ['1000000.01', 'price_too_high'],
  ])('refuses a price of AUD %s with %s', async (aud, code) => {
    const { body } = await operator.put('/operator/prices/EPT', { aud }).expect(422);

    expect(body).toMatchObject({ code, params: { field: 'aud' } });
  });

  describe('after a price of AUD 1', () => {
    const setPrice = (aud) => operator.put('/operator/prices/EPT', { aud });

    beforeEach(() => setPrice('1').expect(200));

    it.each(['0.74999999', '1.25000001'])('refuses a move to %s', async (aud) => {
      expect((await setPrice(aud)).body).toMatchObject({
        code: 'price_move_too_large',
        params: { field: 'aud', minimumAud: '0.75', maximumAud: '1.25' },
      });
    });

    it('counts the moves of 24 hours together', async () => {
      await setPrice('1.25').expect(200);
      clock.advanceBy({ hours: 23, minutes: 59 });

      expect((await setPrice('1.26')).body.code).toBe('price_move_too_large');
    });

    it('measures a rise from the lowest price of those hours', async () => {
      await setPrice('0.8').expect(200);

      expect((await setPrice('1.01')).body.params.maximumAud).toBe('1');
    });

    it('allows another 25% after 24 hours', async () => {
      await setPrice('1.25').expect(200);
      clock.advanceBy({ hours: 24 });

      expect((await setPrice('1.5625')).status).toBe(200);
    });

    it('accepts one of two concurrent moves that are too far apart', async () => {
      const responses = await Promise.all([setPrice('0.75'), setPrice('1.25')]);

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
    });
  });
});
