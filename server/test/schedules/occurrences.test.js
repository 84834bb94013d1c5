import { describe, expect, it } from 'vitest';
import { runDueSchedules } from '../../src/modules/automation/schedules/occurrences.js';
import { sendBalanceReminders } from '../../src/modules/automation/schedules/reminders.js';
import { freezeAccount } from '../support/accounts.js';
import { listNotificationTypes } from '../support/notifications.js';
import {
  createSchedule,
  FIRST_RUN_TIME,
  getSchedule,
  scheduleTransfer,
  WEEKLY_BUY,
} from '../support/schedules.js';
import { startTestServer } from '../support/testServer.js';
import { getAvailableBalance } from '../support/wallets.js';

const { context, clock, createApprovedUser, runJobs } = await startTestServer();

const createSender = (balanceAud = '1000') => createApprovedUser({ balances: { AUD: balanceAud } });
const listTransfers = async (user) => (await user.get('/transfers').expect(200)).body.items;

/** Sets the clock to `offset` after the first occurrence. */
function moveClock(offset = {}) {
  clock.freezeAt(FIRST_RUN_TIME);
  clock.advanceBy(offset);
}

async function runJobsAt(offset) {
  moveClock(offset);
  await runJobs();
}

describe('a scheduled transfer', () => {
  it('is sent at 9:00 and not before', async () => {
    const user = await createSender();
    const schedule = await scheduleTransfer(user, { paymentReference: 'Rent' });

    await runJobsAt({ seconds: -1 });
    expect(await listTransfers(user)).toEqual([]);

    await runJobsAt();
    const [transfer] = await listTransfers(user);
    expect(transfer).toMatchObject({ sendAud: '100.00', paymentReference: 'Rent' });
    expect(await getSchedule(user, schedule)).toMatchObject({
      nextDate: '2026-06-10',
      occurrences: [{ date: '2026-06-03', resourceId: transfer.id }],
    });
  });

  it('can fix the payout amount', async () => {
    const user = await createSender();
    await scheduleTransfer(user, { receiveAmount: '8038' });

    await runJobsAt();

    expect(await listTransfers(user)).toMatchObject([{ receiveAmount: '8038', sendAud: '100.00' }]);
  });

  it('follows a payee who changes their handle', async () => {
    const [user, payee] = [await createSender(), await createApprovedUser()];
    await scheduleTransfer(user, { handle: payee.handle });
    await payee.patch('/me', { handle: 'renamed_payee' }).expect(200);

    await runJobsAt();

    expect(await getAvailableBalance(payee, 'AUD')).toBe('96.00');
  });

  it('is flagged as a manual one is', async () => {
    const user = await createSender('10000');
    await scheduleTransfer(user, { sendAud: '10000' });

    await runJobsAt();

    expect(await listTransfers(user)).toMatchObject([{ status: 'flagged' }]);
  });

  it('ends after its only occurrence', async () => {
    const user = await createSender();
    const schedule = await scheduleTransfer(user, { frequency: 'once' });

    await runJobsAt();

    expect(await getSchedule(user, schedule)).toMatchObject({ status: 'ended', nextDate: null });
  });
});

describe('a recurring buy', () => {
  it('buys at the market price with the spread', async () => {
    const user = await createSender();
    await createSchedule(user, WEEKLY_BUY);

    await runJobsAt();

    expect(await getAvailableBalance(user, 'BTC')).toBe('0.00100000');
    expect(await listNotificationTypes(user)).toEqual(['recurring_buy_completed']);
  });

  it('waits for a fresh price', async () => {
    const user = await createSender();
    await createSchedule(user, WEEKLY_BUY);
    moveClock({ hours: 2 });

    await runDueSchedules(context);
    expect(await getAvailableBalance(user, 'AUD')).toBe('1000.00');

    await runJobs();
    expect(await getAvailableBalance(user, 'AUD')).toBe('899.70');
  });
});

describe('an occurrence that cannot run', () => {
  async function expectSkip(user, schedule, skipReason) {
    expect(await getSchedule(user, schedule)).toMatchObject({
      nextDate: '2026-06-10',
      occurrences: [{ date: '2026-06-03', skipReason }],
    });
    expect(await listNotificationTypes(user)).toContain(`schedule_skipped_${skipReason}`);
  }

  it('is skipped when the wallet is short', async () => {
    const user = await createSender('99.99');
    const schedule = await scheduleTransfer(user);

    await runJobsAt();

    await expectSkip(user, schedule, 'balance');
  });

  it('is skipped for a frozen account', async () => {
    const user = await createSender();
    const schedule = await scheduleTransfer(user);
    await freezeAccount(context, user);

    await runJobsAt();

    await expectSkip(user, schedule, 'account');
  });

  it('is skipped over the 30-day limit', async () => {
    const user = await createSender('30000');
    await scheduleTransfer(user, { sendAud: '10000' });
    await scheduleTransfer(user, { sendAud: '10000' });
    const schedule = await scheduleTransfer(user);

    await runJobsAt();

    await expectSkip(user, schedule, 'limit');
  });

  it('is skipped when over 24 hours late', async () => {
    const user = await createSender();
    const schedule = await scheduleTransfer(user);

    await runJobsAt({ hours: 24, seconds: 1 });

    await expectSkip(user, schedule, 'late');
  });

  it('does not stop the next one, up to 24 hours late', async () => {
    const user = await createSender();
    const schedule = await scheduleTransfer(user);

    await runJobsAt({ days: 8 });

    const { occurrences } = await getSchedule(user, schedule);
    expect(occurrences.map(({ skipReason }) => skipReason)).toEqual([null, 'late']);
  });
});

describe('races', () => {
  const runWorkers = () => Promise.all([1, 2, 3].map(() => runDueSchedules(context)));

  it('runs or skips each occurrence once on several workers', async () => {
    const user = await createSender('150');
    await scheduleTransfer(user);
    await scheduleTransfer(user);
    moveClock();

    await runWorkers();

    expect(await listTransfers(user)).toHaveLength(1);
    expect(await listNotificationTypes(user)).toEqual(['schedule_skipped_balance']);
  });

  it('sends nothing after a deletion has been acknowledged', async () => {
    const user = await createSender();
    const schedule = await scheduleTransfer(user);
    moveClock();

    const workers = runWorkers();
    await user.delete(`/schedules/${schedule.id}`).expect(204);
    const expectedCount = (await listTransfers(user)).length;
    await workers;

    expect(await listTransfers(user)).toHaveLength(expectedCount);
    expect((await getSchedule(user, schedule)).status).toBe('ended');
  });
});

describe('the reminder', () => {
  it('comes once, a day ahead, when the wallet is short', async () => {
    const user = await createSender('99.99');
    await scheduleTransfer(user, { receiveAmount: '8038' });

    await runJobsAt({ hours: -25 });
    expect(await listNotificationTypes(user)).toEqual([]);

    moveClock({ hours: -24 });
    await Promise.all([sendBalanceReminders(context), sendBalanceReminders(context)]);
    await runJobsAt({ hours: -1 });
    expect(await listNotificationTypes(user)).toEqual(['schedule_balance_low']);
  });

  it('names only the schedule that an earlier one leaves short', async () => {
    const user = await createSender('150');
    await scheduleTransfer(user);
    const buy = await createSchedule(user, WEEKLY_BUY);

    await runJobsAt({ hours: -12 });

    expect((await user.get('/notifications')).body.items).toMatchObject([{ resourceId: buy.id }]);
  });
});
