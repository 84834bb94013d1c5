import { defineErrors } from '../../../errors.js';

export const createCustomerError = defineErrors({
  own_account: { status: 422, message: 'Another operator must handle your own account.' },
  staff_account: {
    status: 422,
    message: "The console can't change how a staff member signs in.",
  },
});
