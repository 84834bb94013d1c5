import { getOperatorChargeback } from './service.js';

export const chargebackCaseTypes = {
  chargeback: {
    queue: 'chargebacks',
    loadSubject: getOperatorChargeback,
    outcomes: { handled: null },
  },
};
