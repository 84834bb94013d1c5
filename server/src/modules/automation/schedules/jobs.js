import { millisecondsInMinute } from 'date-fns/constants';
import { runDueSchedules } from './occurrences.js';
import { sendBalanceReminders } from './reminders.js';

const RUN_INTERVAL_MS = 5000;
const REMINDER_INTERVAL_MS = 15 * millisecondsInMinute;

export const scheduleJobs = [
  { name: 'run_due_schedules', intervalMs: RUN_INTERVAL_MS, run: runDueSchedules },
  { name: 'send_balance_reminders', intervalMs: REMINDER_INTERVAL_MS, run: sendBalanceReminders },
];
