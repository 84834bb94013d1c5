import { defineLifecycle } from '../../../utils/lifecycle.js';

export const transferLifecycle = defineLifecycle('a transfer', {
  created: ['processing', 'flagged', 'failed', 'refunded'],
  flagged: ['processing', 'refunded'],
  processing: ['flagged', 'paid_out', 'failed', 'refunded'],
  // It ends a transfer whose card payment failed. A failed payout is refunded in the same step.
  failed: ['refunded'],
  // The provider can return a payout.
  paid_out: ['failed'],
  refunded: [],
});

export const CANCELLABLE_STATUSES = ['created', 'flagged'];
