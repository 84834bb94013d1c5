import { beforeEach, describe, expect, it } from 'vitest';
import { createSession } from '../../src/modules/identity/sessions/tokens.js';
import { settleAllDueInterest } from '../../src/modules/saving/vault/interestService.js';
import { getStartOfSydneyDate } from '../../src/utils/dates.js';
import { startTestServer } from '../support/testServer.js';
import { depositToVault, getVaultPosition, withdrawFromVault } from '../support/vault.js';

const { context, clock, createApprovedUser, createClient, createOperator, runJobs } =
  await startTestServer();

/** Earns exactly 1 a day at 4% APR. Every test starts on 1 June 2026. */
const PRINCIPAL = '9125';

let saver;

const createSaver = () => createApprovedUser({ balances: { ETH: '20000', XRP: PRINCIPAL } });

beforeEach(async () => {
  saver = await createSaver();
});

/** Moves the clock without running any job, and renews the session, which may have expired. */
async function setTime(instant) {
  clock.freezeAt(instant);
  saver = { ...saver, ...createClient(await createSession(context, saver.id)) };
}

const setDate = (date) => setTime(getStartOfSydneyDate(date));

async function runInterestJobOn(date) {
  await setDate(date);
  await settleAllDueInterest(context);
}

async function listPayments() {
  return (await saver.get('/vault/interest-payments').expect(200)).body.items;
}

async function createPayment() {
  await depositToVault(saver, '1');
  await runInterestJobOn('2026-07-01');
  return (await listPayments())[0];
}

async function getAccruedInterest() {
  return (await getVaultPosition(saver)).accruedThisMonth;
}

describe('daily accrual', () => {
  it('accrues a date once it has ended in Sydney', async () => {
    await depositToVault(saver, PRINCIPAL);

    await setTime('2026-06-01T23:59:59.999+10:00');
    await settleAllDueInterest(context);
    expect(await getAccruedInterest()).toBe('0.00000000');

    await runInterestJobOn('2026-06-02');
    expect(await getAccruedInterest()).toBe('1.00000000');
  });

  it('uses the closing balance of the date', async () => {
    await depositToVault(saver, '18250');
    await withdrawFromVault(saver, PRINCIPAL);

    await runInterestJobOn('2026-06-02');

    expect(await getAccruedInterest()).toBe('1.00000000');
  });

  it('accrues a date once, however often the job runs', async () => {
    await depositToVault(saver, PRINCIPAL);

    for (const date of ['2026-06-04', '2026-06-04', '2026-06-02', '2026-06-04']) {
      await runInterestJobOn(date);
    }

    expect(await getAccruedInterest()).toBe('3.00000000');
  });

  it.each([
    ['23-hour', '2026-10-04T00:00:00+10:00', 23],
    ['25-hour', '2027-04-04T00:00:00+11:00', 25],
  ])('closes the %s date of a daylight-saving change at midnight', async (_label, start, hours) => {
    await setTime(start);
    await depositToVault(saver, PRINCIPAL);

    clock.advanceBy({ hours, seconds: -1 });
    await settleAllDueInterest(context);
    expect(await getAccruedInterest()).toBe('0.00000000');

    clock.advanceBy({ seconds: 1 });
    await settleAllDueInterest(context);
    expect(await getAccruedInterest()).toBe('1.00000000');
  });

  it("uses each date's own balance for moves made during a week of downtime", async () => {
    await depositToVault(saver, PRINCIPAL);
    await setDate('2026-06-03');
    await depositToVault(saver, PRINCIPAL);
    await setDate('2026-06-06');
    await withdrawFromVault(saver, '18250');

    await runInterestJobOn('2026-06-08');

    expect(await getAccruedInterest()).toBe('8.00000000');
  });

  it('resumes on the date of a deposit into an emptied position', async () => {
    await depositToVault(saver, PRINCIPAL);
    await withdrawFromVault(saver, PRINCIPAL);
    await runInterestJobOn('2026-06-02');
    await setDate('2026-06-10');
    await depositToVault(saver, PRINCIPAL);

    await runInterestJobOn('2026-06-12');

    expect(await getAccruedInterest()).toBe('2.00000000');
  });

  it('accrues a position that starts before dates that other positions have accrued', async () => {
    await depositToVault(await createSaver(), PRINCIPAL);
    await runInterestJobOn('2027-06-01');
    await setDate('2026-06-01');
    await depositToVault(saver, PRINCIPAL);

    await runInterestJobOn('2026-06-03');

    expect(await getAccruedInterest()).toBe('2.00000000');
  });
});

describe('the monthly payment', () => {
  it('acceptance check 9: pays about 0.003288 ETH on 1 ETH at 4% for 30 days', async () => {
    await depositToVault(saver, '1');
    await setDate('2026-07-01');

    await runJobs();

    expect(await listPayments()).toMatchObject([
      { asset: 'ETH', amount: '0.00328767', valueAud: '16.43', periodMonth: '2026-06' },
    ]);
    expect(await getVaultPosition(saver)).toMatchObject({
      balance: '1.00328767',
      accruedThisMonth: '0.00000000',
    });
  });

  it('pays a partial month pro rata, even after a full withdrawal', async () => {
    await setDate('2026-06-11');
    await depositToVault(saver, PRINCIPAL);
    await setDate('2026-06-21');
    await withdrawFromVault(saver, PRINCIPAL);
    await runInterestJobOn('2026-06-25');

    await runInterestJobOn('2026-07-01');

    expect(await listPayments()).toMatchObject([{ amount: '10.00000000' }]);
  });

  it("applies each date's APR across a rate change", async () => {
    const operator = await createOperator();
    const rate = { asset: 'XRP', aprPct: '8', effectiveFrom: '2026-06-21' };
    await operator.post('/operator/interest-rates', rate).expect(201);
    await depositToVault(saver, PRINCIPAL, 'XRP');

    await runInterestJobOn('2026-07-01');

    // 20 days at 2% and 10 days at 8%.
    expect(await listPayments()).toMatchObject([{ amount: '30.00000000' }]);
  });

  it('splits a week of downtime across the end of a month', async () => {
    await setDate('2026-06-27');
    await depositToVault(saver, PRINCIPAL);

    await runInterestJobOn('2026-07-04');

    expect(await listPayments()).toMatchObject([{ amount: '4.00000000', periodMonth: '2026-06' }]);
    expect(await getAccruedInterest()).toBe('3.00131506');
  });

  it('is made once when two workers and a withdrawal run at the same time', async () => {
    await depositToVault(saver, PRINCIPAL);
    await setDate('2026-07-01');

    await Promise.all([
      settleAllDueInterest(context),
      withdrawFromVault(saver, PRINCIPAL),
      settleAllDueInterest(context),
    ]);

    expect(await listPayments()).toMatchObject([{ amount: '30.00000000' }]);
    expect((await getVaultPosition(saver)).balance).toBe('30.00000000');
  });

  it.each([
    ['/activity?type=interest', { direction: 'in', amount: '0.00328767', valueAud: '16.43' }],
    ['/notifications', { type: 'interest_paid' }],
  ])('appears in %s', async (path, expectedFields) => {
    const payment = await createPayment();

    const { body } = await saver.get(path).expect(200);

    expect(body.items).toMatchObject([{ resourceId: payment.id, ...expectedFields }]);
  });

  it('is listed newest first, in pages', async () => {
    await depositToVault(saver, '1');
    await runInterestJobOn('2026-09-01');

    const { body: firstPage } = await saver.get('/vault/interest-payments?limit=2');
    const { body: lastPage } = await saver.get(
      `/vault/interest-payments?cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ periodMonth: '2026-08' }, { periodMonth: '2026-07' }]);
    expect(lastPage).toMatchObject({ items: [{ periodMonth: '2026-06' }], nextCursor: null });
  });

  it('is readable by its owner', async () => {
    const payment = await createPayment();

    expect((await saver.get(`/vault/interest-payments/${payment.id}`)).body).toEqual(payment);
  });

  it('is hidden from another user', async () => {
    const payment = await createPayment();
    const otherUser = await createSaver();

    expect((await otherUser.get(`/vault/interest-payments/${payment.id}`)).status).toBe(404);
  });
});
