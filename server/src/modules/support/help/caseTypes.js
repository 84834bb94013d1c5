import { sendClosureNotification } from './messages.js';

export const helpCaseTypes = {
  problem_report: { queue: 'support', outcomes: { resolved: sendClosureNotification } },
  recall: { queue: 'support', outcomes: { resolved: sendClosureNotification } },
  self_freeze: { queue: 'support', outcomes: { handled: null } },
  complaint: { queue: 'complaints', outcomes: { resolved: sendClosureNotification } },
};
