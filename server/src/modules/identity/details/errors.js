import { defineErrors } from '../../../errors.js';

export const createDetailsError = defineErrors({
  invalid_phone: {
    status: 400,
    field: 'phone',
    message: 'Check the number. One outside Australia starts with + and its country code.',
  },
  name_unchanged: { status: 422, field: 'legalName', message: 'That is the name we already have.' },
  name_change_pending: { status: 409, message: "We're still reviewing your last name change." },
});
