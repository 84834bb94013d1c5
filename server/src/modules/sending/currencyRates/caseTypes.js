import { acceptUnconfirmedRate } from './service.js';

// The case also closes when the rate moves back, or when the source reports yet another one.
export const currencyRateCaseTypes = {
  rate_jump: { queue: 'stuck_transfers', outcomes: { rate_accepted: acceptUnconfirmedRate } },
};
