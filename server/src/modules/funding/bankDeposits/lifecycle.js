import { defineLifecycle } from '../../../utils/lifecycle.js';

export const depositLifecycle = defineLifecycle('a bank deposit', {
  received: ['credited', 'in_review', 'superseded'],
  in_review: ['credited', 'returned', 'dismissed', 'superseded'],
  credited: ['reversed'],
  reversed: [],
  returned: [],
  dismissed: [],
  // A later report of its entry named the payers, and has its own deposits.
  superseded: [],
});
