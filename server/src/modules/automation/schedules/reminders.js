import { addHours } from 'date-fns/addHours';
import { processEach } from '../../../jobs/processEach.js';
import { getAvailableAccount } from '../../core/ledger/accounts.js';
import { getBalance } from '../../core/ledger/balances.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { withUserLock } from '../../identity/users/service.js';
import { markReminded, selectOpenSchedules, selectUsersToRemind } from './repository.js';
import { SCHEDULE_TYPES } from './types.js';

const NOTICE_HOURS = 24;

export async function sendBalanceReminders(context) {
  await processEach(context, await selectUsersToRemind(context, getNoticeEnd(context)), remindUser);
}

/** Schedules share the wallet, so each is compared with what the earlier ones leave. */
async function remindUser(context, { userId }) {
  const schedules = (await selectOpenSchedules(context, userId)).filter(
    ({ status, nextRunAt }) => status === 'active' && nextRunAt <= getNoticeEnd(context),
  );
  let remainingAud = await getBalance(context, getAvailableAccount(userId), 'AUD');

  for (const schedule of schedules) {
    const costAud = await SCHEDULE_TYPES[schedule.type].estimateCostAud(context, schedule);
    if (costAud.gt(remainingAud)) await sendReminder(context, schedule);
    else remainingAud = remainingAud.minus(costAud);
  }
}

function sendReminder(context, schedule) {
  const { id: resourceId, userId } = schedule;
  return withUserLock(context, userId, async (transaction) => {
    if ((await markReminded(transaction, schedule)) === 0) return;
    await recordNotifications(transaction, [{ userId, type: 'schedule_balance_low', resourceId }]);
  });
}

function getNoticeEnd({ clock }) {
  return addHours(clock.now(), NOTICE_HOURS);
}
