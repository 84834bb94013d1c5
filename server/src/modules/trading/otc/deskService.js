import { addSeconds } from 'date-fns/addSeconds';
import { readPage } from '../../../db/paging.js';
import { withTransaction } from '../../../db/transaction.js';
import { createCommonError } from '../../../errors.js';
import { Big } from '../../../utils/amounts.js';
import { insertAuditEntry } from '../../core/audit/repository.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { getFreshPriceAud, getPricesAud } from '../prices/service.js';
import { createOtcError } from './errors.js';
import { assertPriceInRange } from './pricing.js';
import { lockOtcRequest, selectOtcQueue, updateOtcRequest } from './repository.js';
import { formatOperatorOtcRequest } from './responses.js';
import { OTC_RULES } from './rules.js';
import { assertOpen } from './status.js';

export async function listOtcQueue(context, { cursor, limit }) {
  const formatRequest = await createFormatter(context);
  return readPage({ cursor, limit }, (range) => selectOtcQueue(context, range), formatRequest);
}

export function quoteOtcRequest(context, { operatorId, otcRequestId, ...quote }) {
  const quotedPrice = new Big(quote.quotedPrice);
  const { expiresInSeconds = OTC_RULES.maximumQuoteTtlSeconds } = quote;

  return withTransaction(context, async (transaction) => {
    const { userId, base } = await lockUnpricedRequest(transaction, otcRequestId);
    const prices = { quotedPrice, referencePrice: await getFreshPriceAud(transaction, base) };
    assertPriceInRange(prices);

    await insertAuditEntry(transaction, {
      operatorId,
      action: 'otc_quoted',
      customerId: userId,
      resourceId: otcRequestId,
      details: { asset: base, ...prices, expiresInSeconds },
    });
    await recordNotifications(transaction, [
      { userId, type: 'otc_quoted', resourceId: otcRequestId },
    ]);

    const expiresAt = addSeconds(transaction.clock.now(), expiresInSeconds);
    return saveDecision(transaction, otcRequestId, { status: 'quoted', ...prices, expiresAt });
  });
}

export function declineUnpricedRequest(context, { operatorId, otcRequestId, reason }) {
  return withTransaction(context, async (transaction) => {
    const { userId, base } = await lockUnpricedRequest(transaction, otcRequestId);
    await insertAuditEntry(transaction, {
      operatorId,
      action: 'otc_declined',
      customerId: userId,
      resourceId: otcRequestId,
      details: { asset: base, reason },
    });
    return saveDecision(transaction, otcRequestId, { status: 'declined', declinedBy: 'operator' });
  });
}

async function lockUnpricedRequest(context, otcRequestId) {
  const request = await lockOtcRequest(context, otcRequestId);
  if (!request) throw createCommonError('not_found');
  assertOpen(request, context.clock.now());
  if (request.status === 'quoted') throw createOtcError('otc_already_quoted');
  return request;
}

async function saveDecision(context, otcRequestId, changes) {
  const formatRequest = await createFormatter(context);
  return formatRequest(await updateOtcRequest(context, otcRequestId, changes));
}

async function createFormatter(context) {
  const pricesAud = await getPricesAud(context);
  return (request) => formatOperatorOtcRequest(request, { now: context.clock.now(), pricesAud });
}
