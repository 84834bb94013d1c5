import { defineLifecycle } from '../../../utils/lifecycle.js';
import { updateSchedule } from './repository.js';

const scheduleLifecycle = defineLifecycle('a schedule', {
  active: ['paused', 'ended'],
  paused: ['active', 'ended'],
  ended: [],
});

/** The caller holds the lock of the schedule's user, as every change to a schedule does. */
export function changeScheduleStatus(transaction, schedule, change) {
  const { status, statusReason = null, nextRunAt = null } = change;
  scheduleLifecycle.assertTransition(schedule.status, status);
  return updateSchedule(transaction, { ...schedule, status, statusReason, nextRunAt });
}
