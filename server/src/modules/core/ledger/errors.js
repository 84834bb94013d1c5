import { defineErrors } from '../../../errors.js';

export const createLedgerError = defineErrors({
  insufficient_balance: { status: 422, message: 'Insufficient balance' },
});
