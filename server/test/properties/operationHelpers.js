import fc from 'fast-check';
import { executeStatement, sql } from '../../src/db/sql.js';
import { runDueSchedules } from '../../src/modules/automation/schedules/occurrences.js';
import { Big, formatAmount } from '../../src/utils/amounts.js';
import { ASSETS } from '../../src/utils/currencies.js';
import { getSchedule } from '../support/schedules.js';
import { PRICES_AUD } from './model.js';

export const generateAud = (minimum, maximum) =>
  fc
    .integer({ min: minimum * 100, max: maximum * 100 })
    .map((cents) => new Big(`${cents}e-2`).toFixed(2));

export const convertFromAud = (amountAud, currency) =>
  currency === 'AUD'
    ? amountAud
    : formatAmount(new Big(amountAud).div(PRICES_AUD[currency]), currency);

export const assets = fc.constantFrom(...ASSETS);

/** Makes `schedule` due without moving the clock. Returns the ID of its transfer or trade, or null. */
export async function runSchedule(context, user, schedule) {
  await executeStatement(
    context,
    sql`UPDATE schedules SET next_run_at = ${context.clock.now()} WHERE id = ${schedule.id}`,
  );
  await Promise.all([runDueSchedules(context), runDueSchedules(context)]);
  return (await getSchedule(user, schedule)).occurrences[0].resourceId;
}

export function isExecuted({ ok, status, text }) {
  if (!ok && status !== 422) throw new Error(`Unexpected response status ${status}: ${text}`);
  return ok;
}
