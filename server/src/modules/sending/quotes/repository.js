import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';
import { USER_COLUMNS } from '../../identity/users/repository.js';

export function insertQuote(context, quote) {
  return queryRow(
    context,
    sql`INSERT INTO quotes (user_id, recipient_id, to_user_id, recipient, send_aud, fee_aud, rate,
                            receive_amount, expires_at)
        VALUES (${quote.userId}, ${quote.recipientId}, ${quote.toUserId},
                ${JSON.stringify(quote.recipient)}, ${quote.sendAud}, ${quote.feeAud},
                ${quote.rate}, ${quote.receiveAmount}, ${quote.expiresAt})
        RETURNING id`,
  );
}

/** Returns the quote if it was open, or undefined. */
export function markQuoteUsed(context, { userId, quoteId }) {
  return queryRow(
    context,
    sql`UPDATE quotes SET status = 'used'
        WHERE id = ${quoteId} AND user_id = ${userId} AND status = 'open'
        RETURNING id, user_id, recipient_id, to_user_id, recipient, send_aud, fee_aud, rate,
                  receive_amount, expires_at`,
  );
}

export function selectQuoteStatus(context, { userId, quoteId }) {
  return queryRow(
    context,
    sql`SELECT status FROM quotes WHERE id = ${quoteId} AND user_id = ${userId}`,
  );
}

export function invalidateRecipientQuotes(context, recipientId) {
  return executeStatement(
    context,
    sql`UPDATE quotes SET status = 'invalidated'
        WHERE recipient_id = ${recipientId} AND status = 'open'`,
  );
}

/** Locks the sender and the quote's payee, if it has one, in ID order. Returns the sender. */
export async function lockQuoteParties(context, { userId, quoteId }) {
  const users = await queryRows(
    context,
    sql`SELECT ${USER_COLUMNS} FROM users
        WHERE id IN (
          ${userId},
          (SELECT to_user_id FROM quotes WHERE id = ${quoteId} AND user_id = ${userId}))
        ORDER BY id FOR NO KEY UPDATE`,
  );
  return users.find((user) => user.id === userId);
}

export function deleteQuotesExpiredBefore(context, cutoffTime) {
  return executeStatement(context, sql`DELETE FROM quotes WHERE expires_at < ${cutoffTime}`);
}
