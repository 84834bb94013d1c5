import { withTransaction } from '../../../db/transaction.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { listQuotableRates } from '../../sending/estimates/service.js';
import { listTradablePrices } from '../../trading/prices/service.js';
import { markReachedAlertsFired } from './repository.js';

// Shorter than the price refresh, so that an alert sees every price.
const INTERVAL_MS = 2000;

export const alertJobs = [
  { name: 'fire_reached_alerts', intervalMs: INTERVAL_MS, run: fireReachedAlerts },
];

/** Compares the open alerts with the prices and rates that are fresh and confirmed. */
export async function fireReachedAlerts(context) {
  const prices = await listTradablePrices(context);
  const rates = await listQuotableRates(context);
  const levels = [
    ...prices.map(({ asset, aud }) => ({ currency: asset, value: aud })),
    ...rates.map(({ currency, rate }) => ({ currency, value: rate })),
  ];

  let firedCount;
  do {
    firedCount = await withTransaction(context, (transaction) => fireBatch(transaction, levels));
  } while (firedCount > 0);
}

async function fireBatch(transaction, levels) {
  const alerts = await markReachedAlertsFired(transaction, levels);
  await recordNotifications(
    transaction,
    alerts.map(({ id, userId, type }) => ({ userId, type: `${type}_alert_fired`, resourceId: id })),
  );
  return alerts.length;
}
