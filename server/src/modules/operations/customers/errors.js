import { defineErrors } from '../../../errors.js';

export const createCustomerError = defineErrors({
  own_account: {
    status: 422,
    message: 'Another operator must freeze or unfreeze your own account.',
  },
});
