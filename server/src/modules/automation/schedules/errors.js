import { defineErrors } from '../../../errors.js';

export const createScheduleError = defineErrors({
  schedule_date_passed: {
    status: 422,
    field: 'startDate',
    message: "It's past 9:00 in Sydney on that date. Choose a later one.",
  },
  schedule_date_too_far: {
    status: 422,
    field: 'startDate',
    message: 'Choose a date within a year.',
  },
  schedule_currency_changed: {
    status: 409,
    message: 'The recipient now gets {payoutCurrency}. Edit the amount first.',
  },
  schedule_ended: { status: 409, message: 'This schedule has ended.' },
  too_many_schedules: {
    status: 422,
    message: 'You can have up to {maximumCount} schedules. Delete one to add another.',
  },
});
