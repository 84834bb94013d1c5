import { defineLifecycle } from '../../../utils/lifecycle.js';

export const fundingLifecycle = defineLifecycle('a funding', {
  pending: ['succeeded', 'failed'],
  // A bank can approve a payment after the processor has cancelled or declined it.
  failed: ['succeeded'],
  succeeded: [],
});
