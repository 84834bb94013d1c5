import { addSeconds } from 'date-fns/addSeconds';
import { secondsInDay, secondsInMinute } from 'date-fns/constants';
import { enqueueJob } from '../../../jobs/queue.js';
import { getSecondsSince } from '../../../utils/dates.js';

const RECHECK_PERIOD_SECONDS = 30 * secondsInDay;

/** Queues the job `name` for an ended payment or refund, at twice its age each time, for 30 days. */
export async function scheduleRecheck(context, name, { id, updatedAt }) {
  const now = context.clock.now();
  const ageSeconds = getSecondsSince(updatedAt, now);
  if (ageSeconds >= RECHECK_PERIOD_SECONDS) return;

  const dueAt = addSeconds(now, Math.max(ageSeconds, secondsInMinute));
  await enqueueJob(context, name, { subjectId: id, dueAt });
}
