import { executeStatement, queryRow, queryRows, sql } from '../../../db/sql.js';

const COLUMNS = sql`id, user_id, name, country_code, payout_currency, method, account_number,
  provider_code, town, purpose, last_send_aud, last_receive_amount, version, created_at`;

export function insertRecipient(context, recipient) {
  return queryRow(
    context,
    sql`INSERT INTO recipients (user_id, name, country_code, payout_currency, method,
          account_number, provider_code, town, purpose, created_at)
        VALUES (${recipient.userId}, ${recipient.name}, ${recipient.countryCode},
          ${recipient.payoutCurrency}, ${recipient.method}, ${recipient.accountNumber},
          ${recipient.providerCode}, ${recipient.town}, ${recipient.purpose}, ${context.clock.now()})
        RETURNING ${COLUMNS}`,
  );
}

export function selectRecipient(context, { userId, recipientId }) {
  return queryRow(
    context,
    sql`SELECT ${COLUMNS} FROM recipients
        WHERE id = ${recipientId} AND user_id = ${userId} AND deleted_at IS NULL`,
  );
}

export function selectRecipients(context, userId) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM recipients
        WHERE user_id = ${userId} AND deleted_at IS NULL ORDER BY sequence`,
  );
}

/** Includes deleted recipients. */
export function selectRecipientsById(context, recipientIds) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM recipients WHERE id = ANY (${recipientIds})`,
  );
}

/** Returns the recipients that were paid last, then the newest of those never paid. */
export function selectRecentRecipients(context, { userId, rowLimit }) {
  return queryRows(
    context,
    sql`SELECT ${COLUMNS} FROM recipients WHERE user_id = ${userId} AND deleted_at IS NULL
        ORDER BY last_sent_at DESC NULLS LAST, sequence DESC LIMIT ${rowLimit}`,
  );
}

export function updateRecipientDetails(context, recipientId, details) {
  return queryRow(
    context,
    sql`UPDATE recipients
        SET name = ${details.name}, country_code = ${details.countryCode},
          payout_currency = ${details.payoutCurrency}, method = ${details.method},
          account_number = ${details.accountNumber}, provider_code = ${details.providerCode},
          town = ${details.town}, purpose = ${details.purpose},
          last_receive_amount =
            CASE WHEN payout_currency = ${details.payoutCurrency} THEN last_receive_amount END,
          version = version + 1
        WHERE id = ${recipientId} RETURNING ${COLUMNS}`,
  );
}

export function markRecipientDeleted(context, recipientId) {
  return executeStatement(
    context,
    sql`UPDATE recipients SET deleted_at = ${context.clock.now()} WHERE id = ${recipientId}`,
  );
}

/** Returns false, and records nothing, if the recipient is deleted or not at `recipientVersion`. */
export async function recordLastSend(context, quote) {
  const { recipientId, recipientVersion, sendAud, typedReceiveAmount } = quote;
  const rowCount = await executeStatement(
    context,
    sql`UPDATE recipients
        SET last_send_aud = ${sendAud}, last_receive_amount = ${typedReceiveAmount},
          last_sent_at = ${context.clock.now()}
        WHERE id = ${recipientId} AND version = ${recipientVersion} AND deleted_at IS NULL`,
  );
  return rowCount > 0;
}
