import { defineLifecycle } from '../../../utils/lifecycle.js';

export const transferLifecycle = defineLifecycle('a transfer', {
  created: ['processing', 'flagged', 'failed', 'refunded'],
  flagged: ['processing', 'refunded'],
  processing: ['flagged', 'paid_out', 'failed', 'refunded'],
  failed: ['refunded'],
  // The provider can return a payout.
  paid_out: ['failed'],
  refunded: [],
});

// `failed` ends a transfer whose card payment failed. A failed payout is refunded in the same step.
export const OPEN_STATUSES = ['created', 'flagged', 'processing'];

export const CANCELLABLE_STATUSES = ['created', 'flagged'];
