import { recordNotifications } from '../../core/notifications/service.js';
import { createRecipientSnapshot } from '../../sending/quotes/destinations.js';
import { changeScheduleStatus } from './lifecycle.js';
import { selectOpenSchedules, updateSchedule } from './repository.js';

const ACCOUNT_FIELDS = ['countryCode', 'method', 'providerCode', 'accountNumber'];

/** The recipients module calls these in the transaction of the change, with the user locked. */
export const recipientListener = {
  async onUpdate(transaction, recipient) {
    const snapshot = createRecipientSnapshot(recipient);
    for (const schedule of await listRecipientSchedules(transaction, recipient)) {
      const isSameAccount = ACCOUNT_FIELDS.every(
        (field) => snapshot[field] === schedule.recipient[field],
      );
      const updatedSchedule = { ...schedule, recipient: snapshot };
      if (isSameAccount) await updateSchedule(transaction, updatedSchedule);
      else await pauseForNewAccount(transaction, updatedSchedule);
    }
  },

  async onDelete(transaction, recipient) {
    const change = { status: 'ended', statusReason: 'recipient_deleted' };
    for (const schedule of await listRecipientSchedules(transaction, recipient)) {
      await changeScheduleStatus(transaction, schedule, change);
    }
  },
};

async function listRecipientSchedules(transaction, { id, userId }) {
  const schedules = await selectOpenSchedules(transaction, userId);
  return schedules.filter(({ recipientId }) => recipientId === id);
}

async function pauseForNewAccount(transaction, schedule) {
  const statusReason = 'recipient_changed';
  if (schedule.status === 'paused') {
    await updateSchedule(transaction, { ...schedule, statusReason });
    return;
  }
  await changeScheduleStatus(transaction, schedule, { status: 'paused', statusReason });
  await recordNotifications(transaction, [
    { userId: schedule.userId, type: 'schedule_paused', resourceId: schedule.id },
  ]);
}
