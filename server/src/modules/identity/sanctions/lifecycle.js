import { defineLifecycle } from '../../../utils/lifecycle.js';

/** A match holds money until its status is final. */
export const matchLifecycle = defineLifecycle('a sanctions match', {
  open: ['cleared', 'confirmed'],
  confirmed: ['lifted'],
  cleared: [],
  lifted: [],
});
