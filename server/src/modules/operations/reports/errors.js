import { defineErrors } from '../../../errors.js';

export const createReportError = defineErrors({
  nothing_to_report: { status: 409, message: 'These transfers have already been exported.' },
});
