import { beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { getVaultPosition } from '../support/vault.js';

const { createApprovedUser, createOperator } = await startTestServer();

let operator;

beforeEach(async () => {
  operator = await createOperator();
});

const setRate = (rate) => operator.post('/operator/interest-rates', rate);

async function listRates(asset) {
  const { body } = await operator.get('/operator/interest-rates').expect(200);
  return body.items.filter((rate) => rate.asset === asset);
}

describe('POST /operator/interest-rates', () => {
  it('starts today by default', async () => {
    await setRate({ asset: 'BTC', aprPct: '3' }).expect(201);

    expect(await listRates('BTC')).toEqual([
      { asset: 'BTC', aprPct: '3.00', effectiveFrom: '2026-06-01' },
    ]);
  });

  it('keeps the current rate until a scheduled one starts', async () => {
    await setRate({ asset: 'ETH', aprPct: '5', effectiveFrom: '2026-06-02' }).expect(201);

    expect(await listRates('ETH')).toMatchObject([{ aprPct: '4.00' }, { aprPct: '5.00' }]);
    expect((await getVaultPosition(await createApprovedUser())).aprPct).toBe('4.00');
  });

  it('replaces a rate that starts on the same date', async () => {
    await setRate({ asset: 'XRP', aprPct: '30' }).expect(201);
    await setRate({ asset: 'XRP', aprPct: '3' }).expect(201);

    expect(await listRates('XRP')).toMatchObject([{ aprPct: '3.00' }]);
  });

  it.each([
    ['2026-05-31', 'effective_date_in_past'],
    ['2027-02-30', 'invalid_request'],
  ])('refuses the start date %s with %s', async (effectiveFrom, code) => {
    const { body } = await setRate({ asset: 'BCH', aprPct: '3', effectiveFrom });

    expect(body).toMatchObject({ code, params: { field: 'effectiveFrom' } });
  });

  it('writes the audit log', async () => {
    await setRate({ asset: 'EPT', aprPct: '0' }).expect(201);

    const { body } = await operator.get('/operator/audit-log').expect(200);

    expect(body.items[0]).toMatchObject({
      action: 'interest_rate_set',
      details: { asset: 'EPT', aprPct: '0.00' },
    });
  });
});

describe('a scheduled rate', () => {
  const SCHEDULED_RATE = { asset: 'USDT', aprPct: '9.00', effectiveFrom: '2026-07-01' };
  const deleteRate = (date) => operator.delete(`/operator/interest-rates/USDT/${date}`);

  beforeEach(() => setRate(SCHEDULED_RATE).expect(201));

  it('is deleted, and audited once when the request is repeated', async () => {
    await deleteRate('2026-07-01').expect(204);
    await deleteRate('2026-07-01').expect(204);

    const { body } = await operator.get('/operator/audit-log?limit=2');
    expect(body.items).toMatchObject([
      { action: 'interest_rate_deleted', details: SCHEDULED_RATE },
      { action: 'interest_rate_set' },
    ]);
    expect(await listRates('USDT')).toHaveLength(1);
  });

  it('moves to another date', async () => {
    const movedRate = { ...SCHEDULED_RATE, effectiveFrom: '2026-08-01' };

    await setRate({ ...movedRate, previousEffectiveFrom: '2026-07-01' }).expect(201);

    expect((await listRates('USDT')).slice(1)).toEqual([movedRate]);
  });

  it('cannot be deleted once it has started', async () => {
    expect((await deleteRate('2026-06-01')).body.code).toBe('interest_rate_started');
  });
});
