import { toSinglePage } from '../../../db/paging.js';
import { createCommonError } from '../../../errors.js';
import { Big, ZERO } from '../../../utils/amounts.js';
import { withUserLock } from '../../identity/users/service.js';
import { getQuotableRate } from '../../sending/estimates/service.js';
import { getFreshPriceAud } from '../../trading/prices/service.js';
import { createAlertError } from './errors.js';
import { deleteAlertRow, insertAlert, selectAlert, selectOpenAlerts } from './repository.js';

export { deleteOpenAlerts } from './repository.js';

const MAXIMUM_OPEN_COUNT = 50;

/** Returns the open alert that has the same target, if any, so that a request is safe to repeat. */
export async function createAlert(context, { userId, countryCode, asset, target: targetText }) {
  const target = new Big(targetText);
  if (target.eq(ZERO)) throw createCommonError('invalid_request', { field: 'target' });

  const { value, ...subject } = await readSubject(context, { countryCode, asset });
  if (target.eq(value)) throw createAlertError('alert_target_reached');
  const fields = { ...subject, userId, target, direction: target.gt(value) ? 'above' : 'below' };

  return withUserLock(context, userId, async (transaction) => {
    const openAlerts = await selectOpenAlerts(transaction, userId);
    const existingAlert = openAlerts.find(
      (alert) => alert.currency === fields.currency && alert.target.eq(target),
    );
    if (existingAlert) return formatAlert(existingAlert);

    if (openAlerts.length >= MAXIMUM_OPEN_COUNT) {
      throw createAlertError('too_many_alerts', { maximumCount: MAXIMUM_OPEN_COUNT });
    }
    return formatAlert(await insertAlert(transaction, fields));
  });
}

export async function listOpenAlerts(context, userId) {
  return toSinglePage((await selectOpenAlerts(context, userId)).map(formatAlert));
}

export async function getAlert(context, { userId, alertId }) {
  const alert = await selectAlert(context, { userId, alertId });
  if (!alert) throw createCommonError('not_found');
  return formatAlert(alert);
}

export async function deleteAlert(context, { userId, alertId }) {
  const rowCount = await deleteAlertRow(context, { userId, alertId });
  if (rowCount === 0) throw createCommonError('not_found');
}

async function readSubject(context, { countryCode, asset }) {
  if (asset) {
    return { type: 'price', currency: asset, value: await getFreshPriceAud(context, asset) };
  }
  const { currency, rate } = await getQuotableRate(context, countryCode);
  return { type: 'rate', currency, countryCode, value: rate };
}

function formatAlert(alert) {
  return { ...alert, target: alert.target.toFixed() };
}
