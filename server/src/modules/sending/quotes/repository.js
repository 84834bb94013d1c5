import { pruneRows } from '../../../db/pruning.js';
import { queryRow, sql } from '../../../db/sql.js';

export function insertQuote(context, quote) {
  return queryRow(
    context,
    sql`INSERT INTO quotes (user_id, recipient_id, to_user_id, recipient, send_aud, fee_aud, rate,
                            receive_amount, expires_at, recipient_version, typed_receive_amount,
                            source_asset, source_price_aud)
        VALUES (${quote.userId}, ${quote.recipientId}, ${quote.toUserId},
                ${JSON.stringify(quote.recipient)}, ${quote.sendAud}, ${quote.feeAud},
                ${quote.rate}, ${quote.receiveAmount}, ${quote.expiresAt},
                ${quote.recipientVersion}, ${quote.typedReceiveAmount}, ${quote.sourceAsset},
                ${quote.sourcePriceAud})
        RETURNING id`,
  );
}

export function selectQuote(context, { userId, quoteId }) {
  return queryRow(
    context,
    sql`SELECT id, user_id, recipient_id, recipient_version, to_user_id, recipient, send_aud,
               fee_aud, rate, receive_amount, typed_receive_amount, source_asset, source_price_aud,
               expires_at
        FROM quotes WHERE id = ${quoteId} AND user_id = ${userId}`,
  );
}

export function deleteQuotesExpiredBefore(context, cutoffTime) {
  return pruneRows(context, sql`quotes`, sql`expires_at < ${cutoffTime}`);
}
