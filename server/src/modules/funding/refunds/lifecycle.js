import { defineLifecycle } from '../../../utils/lifecycle.js';

export const refundLifecycle = defineLifecycle('a card refund', {
  pending: ['succeeded', 'failed'],
  // The processor can fail a refund that staff marked as sent.
  succeeded: ['failed'],
  failed: [],
});
