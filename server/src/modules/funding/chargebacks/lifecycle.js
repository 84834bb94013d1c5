import { defineLifecycle } from '../../../utils/lifecycle.js';

/** Won and lost are from Boab's side. A lost dispute can still be won in arbitration. */
export const chargebackLifecycle = defineLifecycle('a chargeback', {
  open: ['won', 'lost'],
  lost: ['won'],
  won: [],
});
