import { Big } from '../../../utils/amounts.js';

/** The fees and limits that GET /config publishes. */
export const TRANSFER_RULES = {
  fixedFeeAud: new Big('3'),
  feePct: new Big('1'),
  rateMarginPct: new Big('1.5'),
  minimumAud: new Big('10'),
  maximumAud: new Big('10000'),
  rollingLimitAud: new Big('20000'),
  rollingLimitDays: 30,
  quoteTtlSeconds: 60,
};

/** By payout method, fastest first. */
export const DELIVERY_ESTIMATES = {
  wallet: 'instant',
  mobile_money: 'minutes',
  cash: 'same_day',
  bank: 'one_to_two_business_days',
};
