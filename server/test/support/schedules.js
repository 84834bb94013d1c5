import { createRecipient } from './transfers.js';

/** 9:00 in Sydney on the `startDate` of the schedules below, two days after START_TIME. */
export const FIRST_RUN_TIME = '2026-06-02T23:00:00.000Z';
const WEEKLY = { frequency: 'weekly', startDate: '2026-06-03' };

export const WEEKLY_BUY = { ...WEEKLY, type: 'buy', asset: 'BTC', amountAud: '100.30' };

/** Builds a weekly AUD 100 to a Kenyan recipient, unless `fields` has another amount or payee. */
export async function buildTransferSchedule(user, fields = {}) {
  const destination = fields.handle ? {} : { recipientId: (await createRecipient(user)).id };
  const amount = fields.receiveAmount ? {} : { sendAud: '100' };
  return { ...WEEKLY, type: 'transfer', ...destination, ...amount, ...fields };
}

export async function createSchedule(user, fields) {
  return (await user.post('/schedules', fields).expect(201)).body;
}

export async function scheduleTransfer(user, fields) {
  return createSchedule(user, await buildTransferSchedule(user, fields));
}

export async function getSchedule(user, schedule) {
  return (await user.get(`/schedules/${schedule.id}`).expect(200)).body;
}
