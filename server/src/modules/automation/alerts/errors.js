import { defineErrors } from '../../../errors.js';

export const createAlertError = defineErrors({
  alert_target_reached: {
    status: 422,
    field: 'target',
    message: "It's at this level now. Choose a higher or a lower one.",
  },
  too_many_alerts: {
    status: 422,
    message: 'You can have up to {maximumCount} alerts. Delete one to add another.',
  },
});
