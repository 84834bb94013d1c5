import { formatAmount } from '../../../utils/amounts.js';
import { getSydneyDate } from '../../../utils/dates.js';

export function formatSchedule({ toUserId, version, amountField, amount, ...schedule }) {
  const { nextRunAt, currency } = schedule;
  return {
    ...schedule,
    recipient: schedule.recipient ?? undefined,
    sendAud: null,
    receiveAmount: null,
    amountAud: null,
    [amountField]: formatAmount(amount, currency),
    nextDate: nextRunAt && getSydneyDate(nextRunAt),
  };
}

export function formatOccurrence({ dueAt, ...outcome }) {
  return { date: getSydneyDate(dueAt), ...outcome };
}
