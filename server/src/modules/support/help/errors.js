import { defineErrors } from '../../../errors.js';

export const createHelpError = defineErrors({
  too_many_open_cases: {
    status: 422,
    message: 'You have {maximumCount} open cases. Add to one of them, or call us.',
  },
  too_many_case_messages: {
    status: 422,
    message: "This case can't take more messages. Call us to continue.",
  },
  case_unanswered: { status: 409, message: 'Reply to the customer before you close this case.' },
});
