import { describe, expect, it } from 'vitest';
import { queryRow, sql } from '../../src/db/sql.js';
import { listNotificationTypes } from '../support/notifications.js';
import {
  buildTransferSchedule,
  createSchedule,
  getSchedule,
  scheduleTransfer,
  WEEKLY_BUY,
} from '../support/schedules.js';
import { startTestServer } from '../support/testServer.js';

const { context, clock, createUser, createApprovedUser } = await startTestServer();

async function createUserWithSchedule(fields) {
  const user = await createApprovedUser();
  const schedule = await scheduleTransfer(user, fields);
  const paths = {
    path: `/schedules/${schedule.id}`,
    recipientPath: `/recipients/${schedule.recipientId}`,
  };
  return { user, schedule, ...paths };
}

describe('creating a schedule', () => {
  it('needs no balance, and Home shows the soonest', async () => {
    const user = await createApprovedUser();
    await createSchedule(user, { ...WEEKLY_BUY, startDate: '2026-06-04' });

    const schedule = await scheduleTransfer(user);

    expect(schedule).toMatchObject({ status: 'active', sendAud: '100.00', nextDate: '2026-06-03' });
    expect((await user.get('/home')).body.nextSchedule).toEqual(schedule);
  });

  it.each([
    [{ startDate: '2026-06-01' }, 'schedule_date_passed'],
    [{ startDate: '2027-06-02' }, 'schedule_date_too_far'],
    [{ sendAud: '9.99' }, 'transfer_below_minimum'],
    [{ sendAud: '100', receiveAmount: '8038' }, 'invalid_request'],
  ])('refuses a transfer with %o', async (fields, expectedCode) => {
    const user = await createApprovedUser();

    const { body } = await user.post('/schedules', await buildTransferSchedule(user, fields));

    expect(body.code).toBe(expectedCode);
  });

  it.each([
    ['0.99', 'trade_below_minimum'],
    ['50000', 'otc_required'],
  ])('refuses a buy of AUD %s', async (amountAud, expectedCode) => {
    const user = await createApprovedUser();

    const { body } = await user.post('/schedules', { ...WEEKLY_BUY, amountAud });

    expect(body.code).toBe(expectedCode);
  });

  it('refuses an unverified user', async () => {
    const user = await createUser();

    expect((await user.post('/schedules', WEEKLY_BUY)).body.code).toBe('kyc_required');
  });
});

describe('changing a schedule', () => {
  it('resumes at the next future date, without the missed ones', async () => {
    const { user, path } = await createUserWithSchedule();
    await user.post(`${path}/pause`).expect(200);
    clock.advanceBy({ days: 10 });
    expect((await user.get(path)).body).toMatchObject({
      nextDate: null,
      upcomingDate: '2026-06-17',
    });

    const { body } = await user.post(`${path}/resume`).expect(200);

    expect(body).toMatchObject({ status: 'active', nextDate: '2026-06-17' });
  });

  it('keeps the dates when only the amount changes', async () => {
    const { user, path } = await createUserWithSchedule();

    const { body } = await user.patch(path, { receiveAmount: '45000' }).expect(200);

    expect(body).toMatchObject({
      sendAud: null,
      receiveAmount: '45000',
      currency: 'KES',
      nextDate: '2026-06-03',
    });
  });

  it('moves to a new date and frequency', async () => {
    const { user, path } = await createUserWithSchedule();

    const { body } = await user.patch(path, { frequency: 'monthly', startDate: '2026-07-31' });

    expect(body).toMatchObject({ frequency: 'monthly', nextDate: '2026-07-31', sendAud: '100.00' });
  });

  it('is refused after a deletion', async () => {
    const { user, path } = await createUserWithSchedule();
    await user.delete(path).expect(204);

    expect((await user.post(`${path}/resume`)).body.code).toBe('schedule_ended');
    expect((await user.get('/schedules')).body.items).toEqual([]);
  });
});

describe('a change to the recipient', () => {
  it('pauses the schedule for a new account, and says so', async () => {
    const { user, schedule, recipientPath } = await createUserWithSchedule();

    await user.patch(recipientPath, { accountNumber: '0722 345 678' }).expect(200);

    expect(await getSchedule(user, schedule)).toMatchObject({
      status: 'paused',
      statusReason: 'recipient_changed',
      recipient: { accountNumber: expect.stringContaining('722345678') },
    });
    expect(await listNotificationTypes(user)).toEqual(['schedule_paused']);
  });

  it('keeps the schedule active for a new name', async () => {
    const { user, schedule, recipientPath } = await createUserWithSchedule();

    await user.patch(recipientPath, { name: 'Grace Otieno' }).expect(200);

    expect(await getSchedule(user, schedule)).toMatchObject({
      status: 'active',
      recipient: { name: 'Grace Otieno' },
    });
  });

  it('needs a new payout amount for a new currency', async () => {
    const { user, path, recipientPath } = await createUserWithSchedule({ receiveAmount: '8038' });
    const account = { countryCode: 'UG', providerCode: 'mtn', accountNumber: '0772418903' };
    await user.patch(recipientPath, account).expect(200);

    expect((await user.post(`${path}/resume`)).body.code).toBe('schedule_currency_changed');

    await user.patch(path, { receiveAmount: '200000' }).expect(200);
    expect((await user.post(`${path}/resume`)).body).toMatchObject({ currency: 'UGX' });
  });

  it('ends the schedule at a deletion', async () => {
    const { user, schedule, recipientPath } = await createUserWithSchedule();

    await user.delete(recipientPath).expect(204);

    expect((await getSchedule(user, schedule)).statusReason).toBe('recipient_deleted');
  });
});

it('ends when the account closes', async () => {
  const { user, schedule } = await createUserWithSchedule();

  await user.delete('/me').expect(204);

  const row = await queryRow(context, sql`SELECT status FROM schedules WHERE id = ${schedule.id}`);
  expect(row.status).toBe('ended');
});
