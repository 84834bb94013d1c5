import { randomUUID } from 'node:crypto';
import { Big } from '../../src/utils/amounts.js';

/** Builds an argument of recordActivities: by default, a completed top-up of AUD 100. */
export function buildActivity(user, overrides) {
  return {
    userId: user.id,
    type: 'funding',
    direction: 'in',
    resourceId: randomUUID(),
    amount: new Big('100'),
    currency: 'AUD',
    valueAud: new Big('100'),
    ...overrides,
  };
}
