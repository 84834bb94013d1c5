import { defineErrors } from '../../../errors.js';

export const createCaseError = defineErrors({
  case_changed: { status: 409, message: 'This case has changed. Check it, then decide again.' },
  case_closed: { status: 409, message: 'This case is already closed.' },
  own_case: { status: 422, message: 'Another staff member must decide a case about you.' },
});
