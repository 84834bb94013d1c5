import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { CUSTOMER_SUMMARY } from '../../identity/users/columns.js';

export const TRANSFER_COLUMNS = sql`
  transfers.id, transfers.sequence, user_id, quote_id, recipient_id, to_user_id, recipient,
  reference, status, timeline, send_aud, fee_aud, rate, receive_amount, flag_reason,
  failure_reason, payout_ref, collection_code, payout_attempt_count, is_escalated, provider_response, failure_cause,
  agent_network, typed_receive_amount, payment_reference, funding_id, card_aud, trade_id,
  source_asset, source_amount, is_cancelled, tracking_token,
  quote_id IS NULL AS is_withdrawal, account_holder_name,
  transfers.created_at, updated_at`;

/** Selects transfers with their sender as `customer`. */
export const SELECT_TRANSFERS = sql`
  SELECT ${TRANSFER_COLUMNS}, ${CUSTOMER_SUMMARY} AS customer
  FROM transfers JOIN users ON users.id = transfers.user_id`;

/**
 * Inserts a transfer that has passed through `statuses`, on the terms of `quote`. Returns undefined
 * if `reference` is in use.
 */
export function insertTransfer(context, { quote, reference, statuses, flagReason, ...fields }) {
  const { paymentReference, cardAud, trade } = fields;
  const now = context.clock.now();
  return queryRow(
    context,
    sql`INSERT INTO transfers (user_id, quote_id, recipient_id, to_user_id, recipient, send_aud,
                               fee_aud, rate, receive_amount, reference, status, timeline,
                               flag_reason, typed_receive_amount, payment_reference, card_aud,
                               trade_id, source_asset, source_amount, created_at, updated_at)
        VALUES (${quote.userId}, ${quote.id}, ${quote.recipientId}, ${quote.toUserId},
                ${JSON.stringify(quote.recipient)}, ${quote.sendAud}, ${quote.feeAud},
                ${quote.rate}, ${quote.receiveAmount}, ${reference}, ${statuses.at(-1)},
                ${toTimelineJson(statuses, now)}, ${flagReason}, ${quote.typedReceiveAmount},
                ${paymentReference}, ${cardAud}, ${trade?.id}, ${trade?.base}, ${trade?.baseAmount},
                ${now}, ${now})
        ON CONFLICT (reference) DO NOTHING
        RETURNING ${TRANSFER_COLUMNS}`,
  );
}

/** Moves a transfer through `statuses`. Returns undefined unless its status was `fromStatus`. */
export function updateTransferStatus(context, { transferId, fromStatus, statuses, ...reasons }) {
  const { failureReason, flagReason } = reasons;
  const now = context.clock.now();
  return queryRow(
    context,
    sql`UPDATE transfers
        SET status = ${statuses.at(-1)}, timeline = timeline || ${toTimelineJson(statuses, now)},
            failure_reason = ${failureReason}, flag_reason = coalesce(${flagReason}, flag_reason),
            updated_at = ${now}
        WHERE id = ${transferId} AND status = ${fromStatus}
        RETURNING ${TRANSFER_COLUMNS}`,
  );
}

export function updateFundingId(context, transferId, fundingId) {
  return queryRow(
    context,
    sql`UPDATE transfers SET funding_id = ${fundingId} WHERE id = ${transferId}
        RETURNING ${TRANSFER_COLUMNS}`,
  );
}

export function markTransferCancelled(context, transferId) {
  return executeStatement(
    context,
    sql`UPDATE transfers SET is_cancelled = true WHERE id = ${transferId}`,
  );
}

export function selectTransfer(context, transferId) {
  return queryRow(context, sql`${SELECT_TRANSFERS} WHERE transfers.id = ${transferId}`);
}

export function selectTransfersById(context, transferIds) {
  return queryRows(
    context,
    sql`${SELECT_TRANSFERS} WHERE transfers.id = ANY (${transferIds}) ORDER BY transfers.sequence DESC`,
  );
}

export function selectTransferByToken(context, trackingToken) {
  return queryRow(context, sql`${SELECT_TRANSFERS} WHERE tracking_token = ${trackingToken}`);
}

/** Returns the foreign country that the most of the user's latest `rowLimit` transfers went to. */
export async function selectUsualCountryCode(context, { userId, rowLimit }) {
  const row = await queryRow(
    context,
    sql`SELECT country_code FROM (
          SELECT recipient->>'countryCode' AS country_code, sequence FROM transfers
          WHERE user_id = ${userId} ORDER BY sequence DESC LIMIT ${rowLimit}) AS latest
        WHERE country_code <> 'AU'
        GROUP BY country_code ORDER BY count(*) DESC, max(sequence) DESC LIMIT 1`,
  );
  return row?.countryCode;
}

/** A transfer whose card payment is pending or has failed does not count. */
export async function selectHasTransfers(context, userId) {
  const row = await queryRow(
    context,
    sql`SELECT id FROM transfers WHERE user_id = ${userId} AND status NOT IN ('created', 'failed')
        ORDER BY sequence DESC LIMIT 1`,
  );
  return Boolean(row);
}

/** Returns `{ id, feeAud }` of each transfer. The lateral join keeps it an index lookup. */
export function selectTransferFees(context, transferIds) {
  return queryRows(
    context,
    sql`SELECT terms.* FROM unnest(${transferIds}::uuid[]) AS requested (id), LATERAL (
          SELECT id, fee_aud FROM transfers WHERE id = requested.id LIMIT 1) AS terms`,
  );
}

/** The statuses are literals, so that a prepared plan can use their partial index. */
export function selectOpenTransfers(context, userId) {
  return queryRows(
    context,
    sql`SELECT ${TRANSFER_COLUMNS} FROM transfers
        WHERE user_id = ${userId} AND status IN ('created', 'flagged', 'processing')
        ORDER BY sequence`,
  );
}

export function selectSentTransfers(context, { userId, ...range }) {
  return selectNewestTransfers(context, sql`user_id = ${userId}`, range);
}

export function selectRecipientTransfers(context, { recipientId, ...range }) {
  return selectNewestTransfers(context, sql`recipient_id = ${recipientId}`, range);
}

export function selectRecipientTotal(context, { userId, recipientId, since }) {
  return queryRow(
    context,
    sql`SELECT count(*) AS transfer_count, coalesce(sum(send_aud), 0) AS sent_aud FROM transfers
        WHERE user_id = ${userId} AND created_at >= ${since} AND recipient_id = ${recipientId}
          AND status IN ('processing', 'flagged', 'paid_out')`,
  );
}

export function selectNewestTransfers(context, condition, { beforeSequence, rowLimit }) {
  return queryRows(
    context,
    sql`${SELECT_TRANSFERS} WHERE ${condition} AND transfers.sequence < ${beforeSequence}
        ORDER BY transfers.sequence DESC LIMIT ${rowLimit}`,
  );
}

/** A withdrawal, which has no quote, does not count. */
export function selectUsage(context, { userId, quoteId, windowStart, lastHourStart }) {
  const quoteTransferId = quoteId
    ? sql`(SELECT id FROM transfers WHERE quote_id = ${quoteId})`
    : sql`NULL`;
  return queryRow(
    context,
    sql`SELECT coalesce(sum(send_aud) FILTER (WHERE status <> 'refunded'), 0) AS sent_aud,
               count(*) FILTER (WHERE created_at > ${lastHourStart}) AS last_hour_count,
               ${quoteTransferId} AS quote_transfer_id
        FROM transfers
        WHERE user_id = ${userId} AND created_at > ${windowStart} AND status <> 'failed'
          AND quote_id IS NOT NULL`,
  );
}

function toTimelineJson(statuses, createdAt) {
  return JSON.stringify(statuses.map((status) => ({ status, createdAt })));
}
