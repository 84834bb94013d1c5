import { defineLifecycle } from '../../../utils/lifecycle.js';

export const transferLifecycle = defineLifecycle('a transfer', {
  created: ['processing', 'flagged'],
  flagged: ['processing', 'refunded'],
  processing: ['flagged', 'paid_out', 'failed'],
  failed: ['refunded'],
  paid_out: [],
  refunded: [],
});
