import { millisecondsInDay } from 'date-fns/constants';
import { ApiError } from '../../../errors.js';
import { processEach } from '../../../jobs/processEach.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { findRunTimeAfter } from './calendar.js';
import { changeScheduleStatus } from './lifecycle.js';
import {
  insertOccurrence,
  selectDueSchedules,
  selectSchedule,
  updateSchedule,
} from './repository.js';
import { SCHEDULE_TYPES } from './types.js';

const MAXIMUM_DELAY_MS = millisecondsInDay;

/** Refusals that pass by themselves. The occurrence is tried again until it is too late. */
const TRANSIENT_CODES = [
  'price_stale',
  'price_unconfirmed',
  'rate_paused',
  'quote_expired',
  'quote_invalidated',
];

/** By error code. Any other refusal is a restriction of the account. */
const SKIP_REASONS = {
  insufficient_balance: 'balance',
  rolling_limit_exceeded: 'limit',
  transfer_above_maximum: 'limit',
  transfer_below_minimum: 'limit',
  otc_required: 'limit',
  payee_not_found: 'recipient',
  payee_unavailable: 'recipient',
  rate_unavailable: 'rate',
};

export async function runDueSchedules(context) {
  await processEach(context, await selectDueSchedules(context), runDueOccurrences);
}

/** After an outage, several occurrences can be due. */
async function runDueOccurrences(context, key) {
  let schedule = await selectSchedule(context, key);
  while (schedule.status === 'active' && schedule.nextRunAt <= context.clock.now()) {
    await runOrSkipOccurrence(context, schedule);
    schedule = await selectSchedule(context, key);
  }
}

async function runOrSkipOccurrence(context, schedule) {
  const isLate = context.clock.now() - schedule.nextRunAt > MAXIMUM_DELAY_MS;
  if (isLate) return skipOccurrence(context, schedule, 'late');

  try {
    return await runOccurrence(context, schedule);
  } catch (error) {
    if (!(error instanceof ApiError) || TRANSIENT_CODES.includes(error.code)) throw error;
    return skipOccurrence(context, schedule, SKIP_REASONS[error.code] ?? 'account');
  }
}

function runOccurrence(context, schedule) {
  async function runOnce(transaction, createResource) {
    if (await hasChanged(transaction, schedule)) return;
    const { id: resourceId } = await createResource();
    await recordOccurrence(transaction, schedule, { resourceId });
  }
  return SCHEDULE_TYPES[schedule.type].runOccurrence(context, schedule, runOnce);
}

function skipOccurrence(context, schedule, skipReason) {
  const { id: resourceId, userId } = schedule;
  return withUserLock(context, userId, async (transaction) => {
    if (await hasChanged(transaction, schedule)) return;
    await recordOccurrence(transaction, schedule, { skipReason });
    await recordNotifications(transaction, [
      { userId, type: `schedule_skipped_${skipReason}`, resourceId },
    ]);
  });
}

/** Whether another worker or the user has changed `schedule` since it was read without the lock. */
async function hasChanged(transaction, { id: scheduleId, userId, version }) {
  return (await selectSchedule(transaction, { userId, scheduleId })).version !== version;
}

async function recordOccurrence(transaction, schedule, outcome) {
  await insertOccurrence(transaction, schedule, outcome);

  const nextRunAt = findRunTimeAfter(schedule, schedule.nextRunAt);
  if (nextRunAt) return updateSchedule(transaction, { ...schedule, nextRunAt });
  return changeScheduleStatus(transaction, schedule, { status: 'ended', statusReason: 'finished' });
}
