import { addSeconds } from 'date-fns/addSeconds';
import { readPage } from '../../../db/paging.js';
import { withTransaction } from '../../../db/transaction.js';
import { createCommonError } from '../../../errors.js';
import { Big } from '../../../utils/amounts.js';
import { recordAuditEntry } from '../../core/audit/service.js';
import { assertNotOwnCase } from '../../core/cases/service.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { getPairPrices, getPricesAud } from '../prices/service.js';
import { calculateReferencePrice } from '../trades/pricing.js';
import { createOtcError } from './errors.js';
import { assertOpen, changeRequestStatus } from './lifecycle.js';
import { assertPriceInRange } from './pricing.js';
import { lockOtcRequest, selectOtcQueue, selectOtcRequest } from './repository.js';
import { formatOperatorOtcRequest } from './responses.js';
import { OTC_RULES } from './rules.js';

export async function listOtcQueue(context, { cursor, limit }) {
  const formatRequest = await createFormatter(context);
  return readPage({ cursor, limit }, (range) => selectOtcQueue(context, range), formatRequest);
}

export async function getOperatorOtcRequest(context, otcRequestId) {
  const request = await selectOtcRequest(context, otcRequestId);
  if (!request) throw createCommonError('not_found');
  return (await createFormatter(context))(request);
}

export function quoteOtcRequest(context, { operatorId, otcRequestId, ...quote }) {
  const quotedPrice = new Big(quote.quotedPrice);
  const { expiresInSeconds = OTC_RULES.maximumQuoteTtlSeconds } = quote;

  return withTransaction(context, async (transaction) => {
    const request = await lockUnpricedRequest(transaction, { operatorId, otcRequestId });
    const { userId, base } = request;
    const pairPrices = await getPairPrices(transaction, request);
    const prices = { quotedPrice, referencePrice: calculateReferencePrice(pairPrices) };
    assertPriceInRange(prices);

    await recordAuditEntry(transaction, {
      operatorId,
      action: 'otc_quoted',
      customerId: userId,
      resourceId: otcRequestId,
      details: { asset: base, quote: request.quote, ...prices, expiresInSeconds },
    });
    await recordNotifications(transaction, [
      { userId, type: 'otc_quoted', resourceId: otcRequestId },
    ]);

    const expiresAt = addSeconds(transaction.clock.now(), expiresInSeconds);
    return saveDecision(transaction, request, {
      status: 'quoted',
      ...prices,
      quotePriceAud: pairPrices.quotePriceAud,
      expiresAt,
      operatorId,
    });
  });
}

export function declineUnpricedRequest(context, { operatorId, otcRequestId, reason }) {
  return withTransaction(context, async (transaction) => {
    const request = await lockUnpricedRequest(transaction, { operatorId, otcRequestId });
    const { userId, base } = request;
    await recordAuditEntry(transaction, {
      operatorId,
      action: 'otc_declined',
      customerId: userId,
      resourceId: otcRequestId,
      details: { asset: base, reason },
    });
    await recordNotifications(transaction, [
      { userId, type: 'otc_declined', resourceId: otcRequestId },
    ]);
    return saveDecision(transaction, request, {
      status: 'declined',
      declinedBy: 'operator',
      operatorId,
      reason,
    });
  });
}

async function lockUnpricedRequest(context, { operatorId, otcRequestId }) {
  const request = await lockOtcRequest(context, otcRequestId);
  if (!request) throw createCommonError('not_found');
  assertNotOwnCase(operatorId, request.userId);
  assertOpen(request, context.clock.now());
  if (request.status === 'quoted') throw createOtcError('otc_already_quoted');
  return request;
}

async function saveDecision(context, request, changes) {
  const formatRequest = await createFormatter(context);
  return formatRequest(await changeRequestStatus(context, request, changes));
}

async function createFormatter(context) {
  const pricesAud = await getPricesAud(context);
  return (request) => formatOperatorOtcRequest(request, { now: context.clock.now(), pricesAud });
}
