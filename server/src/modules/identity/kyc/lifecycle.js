import { defineLifecycle } from '../../../utils/lifecycle.js';

export const submissionLifecycle = defineLifecycle('a KYC submission', {
  pending: ['approved', 'rejected'],
  approved: [],
  rejected: [],
});
