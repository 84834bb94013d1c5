import { announceClosure } from './messages.js';

export const helpCaseTypes = {
  problem_report: { queue: 'support', outcomes: { resolved: announceClosure } },
  recall: { queue: 'support', outcomes: { resolved: announceClosure } },
  self_freeze: { queue: 'support', outcomes: { handled: null } },
  complaint: { queue: 'complaints', outcomes: { resolved: announceClosure } },
};
