import { defineLifecycle } from '../../../utils/lifecycle.js';

export const refundLifecycle = defineLifecycle('a card refund', {
  pending: ['succeeded', 'failed'],
  succeeded: [],
  failed: [],
});
