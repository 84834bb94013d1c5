import { defineLifecycle } from '../../../utils/lifecycle.js';

export const fundingLifecycle = defineLifecycle('a funding', {
  pending: ['succeeded', 'failed'],
  succeeded: [],
  failed: [],
});
