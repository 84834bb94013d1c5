import { defineErrors } from '../../../errors.js';

export const createSanctionsError = defineErrors({
  frozen_for_sanctions: {
    status: 409,
    message:
      'This account has a confirmed sanctions match. Its frozen assets case must be lifted first.',
  },
});
