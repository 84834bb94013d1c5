import { millisecondsInMinute } from 'date-fns/constants';
import { expireOverdueOrders, fillTriggeredOrders } from './execution.js';

// Shorter than the price refresh, so that an order sees every price.
const FILL_INTERVAL_MS = 2000;

export const orderJobs = [
  { name: 'fill_triggered_orders', intervalMs: FILL_INTERVAL_MS, run: fillTriggeredOrders },
  { name: 'expire_orders', intervalMs: millisecondsInMinute, run: expireOverdueOrders },
];
