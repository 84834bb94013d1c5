import { toSinglePage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { Big } from '../../../utils/amounts.js';
import { getSydneyDate } from '../../../utils/dates.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { findUser, withUserLock } from '../../identity/users/service.js';
import { findRunTimeAfter, getFirstRunTime } from './calendar.js';
import { createScheduleError } from './errors.js';
import { changeScheduleStatus } from './lifecycle.js';
import {
  insertSchedule,
  selectLatestOccurrences,
  selectOpenSchedules,
  selectSchedule,
  updateSchedule,
} from './repository.js';
import { formatOccurrence, formatSchedule } from './responses.js';
import { SCHEDULE_TYPES } from './types.js';

const MAXIMUM_OPEN_COUNT = 50;
const LATEST_OCCURRENCE_COUNT = 12;

export async function createSchedule(context, attempt, request) {
  const { userId } = attempt;
  const { type, frequency, startDate, paymentReference } = request;
  const targetField = getGivenField(request, SCHEDULE_TYPES[type].targetFields);
  const draft = { userId, type, paymentReference, [targetField]: request[targetField] };
  const checkTerms = await prepareTerms(context, draft, request);

  return runMoneyAction(context, attempt, async (transaction) => {
    const terms = await checkTerms(transaction);
    const nextRunAt = getFirstRunTime(startDate, transaction.clock.now());
    await assertBelowMaximumCount(transaction, userId);

    const fields = { ...terms, userId, type, frequency, startDate, nextRunAt };
    return formatSchedule(await insertSchedule(transaction, fields));
  });
}

/** Changes the amount, the dates or both. A paused schedule stays paused. */
export async function editSchedule(context, key, changes) {
  const { frequency, startDate, ...amounts } = changes;
  const storedSchedule = await loadOpenSchedule(context, key);
  const hasAmount = amounts.sendAud ?? amounts.receiveAmount ?? amounts.amountAud;
  const checkTerms = hasAmount ? await prepareTerms(context, storedSchedule, amounts) : undefined;

  return runMoneyAction(context, { userId: key.userId }, async (transaction) => {
    const schedule = await loadOpenSchedule(transaction, key);
    const terms = await checkTerms?.(transaction);
    const dates = changeDates(schedule, { frequency, startDate }, transaction.clock.now());
    return formatSchedule(await updateSchedule(transaction, { ...schedule, ...terms, ...dates }));
  });
}

export function pauseSchedule(context, key) {
  return withUserLock(context, key.userId, async (transaction) => {
    const schedule = await loadOpenSchedule(transaction, key);
    if (schedule.status === 'paused') return formatSchedule(schedule);
    return formatSchedule(await changeScheduleStatus(transaction, schedule, { status: 'paused' }));
  });
}

/** Continues from the next future date. The occurrences of the pause are not made up. */
export function resumeSchedule(context, key) {
  return runMoneyAction(context, { userId: key.userId }, async (transaction) => {
    const schedule = await loadOpenSchedule(transaction, key);
    if (schedule.status === 'active') return formatSchedule(schedule);
    assertSameCurrency(schedule);

    const nextRunAt = findRunTimeAfter(schedule, transaction.clock.now());
    if (!nextRunAt) throw createScheduleError('schedule_date_passed');
    const change = { status: 'active', nextRunAt };
    return formatSchedule(await changeScheduleStatus(transaction, schedule, change));
  });
}

export function deleteSchedule(context, key) {
  return withUserLock(context, key.userId, async (transaction) => {
    const schedule = await loadSchedule(transaction, key);
    if (schedule.status === 'ended') return;
    await changeScheduleStatus(transaction, schedule, { status: 'ended', statusReason: 'deleted' });
  });
}

export async function endSchedulesAtClosure(transaction, userId) {
  const change = { status: 'ended', statusReason: 'account_closed' };
  for (const schedule of await selectOpenSchedules(transaction, userId)) {
    await changeScheduleStatus(transaction, schedule, change);
  }
}

export async function listOpenSchedules(context, userId) {
  return toSinglePage((await selectOpenSchedules(context, userId)).map(formatSchedule));
}

/** Returns the schedule that runs next, a paused one if none is active, or undefined. */
export async function findNextSchedule(context, userId) {
  const [schedule] = await selectOpenSchedules(context, userId);
  return schedule && formatSchedule(schedule);
}

export async function getSchedule(context, key) {
  const schedule = await loadSchedule(context, key);
  const range = { scheduleId: schedule.id, rowLimit: LATEST_OCCURRENCE_COUNT };
  const occurrences = await selectLatestOccurrences(context, range);
  const upcomingRunAt = findRunTimeAfter(schedule, context.clock.now());
  return {
    ...formatSchedule(schedule),
    upcomingDate: upcomingRunAt && getSydneyDate(upcomingRunAt),
    occurrences: occurrences.map(formatOccurrence),
  };
}

/** Checks the one amount in `amounts` for `schedule`, which is stored or about to be. */
async function prepareTerms(context, schedule, amounts) {
  const scheduleType = SCHEDULE_TYPES[schedule.type];
  const amountField = getGivenField(amounts, scheduleType.amountFields);
  const request = { ...schedule, amountField, amount: new Big(amounts[amountField]) };
  return scheduleType.prepareTerms(context, await findUser(context, schedule.userId), request);
}

function getGivenField(request, fields) {
  const givenFields = fields.filter((field) => request[field] !== undefined);
  if (givenFields.length === 1) return givenFields[0];
  throw createCommonError('invalid_request', { field: fields[0] });
}

/** A new frequency without a `startDate` counts from the schedule's next date. */
function changeDates(schedule, { frequency = schedule.frequency, startDate }, now) {
  if (!startDate && frequency === schedule.frequency) return {};

  const firstDate = startDate ?? getSydneyDate(findRunTimeAfter(schedule, now) ?? now);
  const firstRunAt = getFirstRunTime(firstDate, now);
  const nextRunAt = schedule.status === 'active' ? firstRunAt : null;
  return { frequency, startDate: firstDate, nextRunAt };
}

function assertSameCurrency({ amountField, currency, recipient }) {
  if (amountField !== 'receiveAmount' || currency === recipient.payoutCurrency) return;
  const { payoutCurrency } = recipient;
  throw createScheduleError('schedule_currency_changed', { payoutCurrency });
}

async function assertBelowMaximumCount(transaction, userId) {
  const openSchedules = await selectOpenSchedules(transaction, userId);
  if (openSchedules.length < MAXIMUM_OPEN_COUNT) return;
  throw createScheduleError('too_many_schedules', { maximumCount: MAXIMUM_OPEN_COUNT });
}

async function loadSchedule(context, { userId, scheduleId }) {
  const schedule = await selectSchedule(context, { userId, scheduleId });
  if (!schedule) throw createCommonError('not_found');
  return schedule;
}

async function loadOpenSchedule(context, key) {
  const schedule = await loadSchedule(context, key);
  if (schedule.status === 'ended') throw createScheduleError('schedule_ended');
  return schedule;
}
