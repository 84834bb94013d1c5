import { addHours } from 'date-fns/addHours';
import { readPage } from '../../../db/paging.js';
import { withTransaction } from '../../../db/transaction.js';
import { createCommonError } from '../../../errors.js';
import { openCase } from '../../core/cases/service.js';
import { recordNotifications } from '../../core/notifications/service.js';
import { runMoneyAction } from '../../identity/moneyActions/service.js';
import { assertNotPaused } from '../prices/service.js';
import { OTC_THRESHOLD_AUD } from '../trades/rules.js';
import { parseOrder } from '../trades/service.js';
import { settleTrade } from '../trades/settlement.js';
import { createOtcError } from './errors.js';
import { assertOpen, changeRequestStatus, closeRequestCase } from './lifecycle.js';
import { calculateQuotedTerms, estimateValueAud } from './pricing.js';
import {
  expireOtcRequests,
  insertOtcRequest,
  lockOtcRequest,
  selectOtcRequest,
  selectOtcRequests,
} from './repository.js';
import { formatOtcRequest } from './responses.js';
import { OTC_RULES } from './rules.js';

export { selectOpenOtcRequests as listOpenOtcRequests } from './repository.js';

// The most that the contract's AudInput holds, which keeps every amount within its column.
const MAXIMUM_VALUE_AUD = '999999999999.99';

export function createOtcRequest(context, attempt, { quote = 'AUD', amount, ...fields }) {
  const order = parseOrder({ ...fields, quote, quoteAmount: amount }, 'amount');
  const { userId } = attempt;

  return runMoneyAction(context, { ...attempt, isCustomerOnly: true }, async (transaction) => {
    const valueAud = await estimateValueAud(transaction, order);
    assertOtcSize(valueAud, amount ? 'amount' : 'baseAmount');

    const now = transaction.clock.now();
    const expiresAt = addHours(now, OTC_RULES.requestTtlHours);
    const request = await insertOtcRequest(transaction, { userId, order, valueAud, expiresAt });
    await openCase(transaction, {
      type: 'otc_request',
      subjectId: request.id,
      customerId: userId,
      dueAt: expiresAt,
    });
    return formatOtcRequest(request, now);
  });
}

export async function getOtcRequest(context, { userId, otcRequestId }) {
  const request = await selectOtcRequest(context, otcRequestId);
  assertOwnedBy(request, userId);
  return formatOtcRequest(request, context.clock.now());
}

export function listOtcRequests(context, { userId, cursor, limit }) {
  return readPage(
    { cursor, limit },
    (range) => selectOtcRequests(context, { userId, ...range }),
    (request) => formatOtcRequest(request, context.clock.now()),
  );
}

export function acceptOtcQuote(context, attempt, otcRequestId) {
  return runMoneyAction(context, { ...attempt, isCustomerOnly: true }, (transaction, user) =>
    executeOtcQuote(transaction, { userId: user.id, otcRequestId }),
  );
}

/** Executes the trade at the quoted price. The caller holds the user's lock. */
export async function executeOtcQuote(transaction, { userId, otcRequestId }) {
  const request = await lockOpenRequest(transaction, { userId, otcRequestId });
  if (request.status !== 'quoted') throw createOtcError('otc_not_quoted');
  await assertNotPaused(transaction, request.base);
  await assertNotPaused(transaction, request.quote);

  const terms = calculateQuotedTerms(request);
  const trade = await settleTrade(transaction, { userId, terms, isOtc: true });
  return closeRequest(transaction, request, { status: 'accepted', tradeId: trade.id });
}

/** Declines the quote of a priced request, or withdraws an unpriced one. */
export function declineOtcRequest(context, { userId, otcRequestId }) {
  return withTransaction(context, async (transaction) => {
    const request = await lockOpenRequest(transaction, { userId, otcRequestId });
    return closeRequest(transaction, request, { status: 'declined', declinedBy: 'customer' });
  });
}

export function expireOverdueRequests(context) {
  return withTransaction(context, async (transaction) => {
    for (const request of await expireOtcRequests(transaction)) {
      await closeRequestCase(transaction, request, { status: request.status });
      await recordNotifications(transaction, [
        { userId: request.userId, type: 'otc_expired', resourceId: request.id },
      ]);
    }
  });
}

function assertOtcSize(valueAud, field) {
  if (valueAud.lt(OTC_THRESHOLD_AUD)) {
    throw createOtcError('otc_below_minimum', { field, minimumAud: OTC_THRESHOLD_AUD });
  }
  if (valueAud.gt(MAXIMUM_VALUE_AUD)) throw createCommonError('invalid_request', { field });
}

async function lockOpenRequest(context, { userId, otcRequestId }) {
  const request = await lockOtcRequest(context, otcRequestId);
  assertOwnedBy(request, userId);
  assertOpen(request, context.clock.now());
  return request;
}

async function closeRequest(context, request, changes) {
  return formatOtcRequest(
    await changeRequestStatus(context, request, changes),
    context.clock.now(),
  );
}

function assertOwnedBy(request, userId) {
  if (request?.userId !== userId) throw createCommonError('not_found');
}
