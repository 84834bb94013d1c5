import { defineErrors } from '../../../errors.js';

export const createCorrectionError = defineErrors({
  already_corrected: { status: 409, message: 'This has already been booked. Close the case.' },
});
