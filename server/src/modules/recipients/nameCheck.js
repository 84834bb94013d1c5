import { normalizeAccount } from './accounts.js';
import { isSameName, normalizeRecipientName } from './names.js';

// The limit keeps the check from serving as a reverse phone directory.
const NAME_CHECK_LIMIT = { name: 'name_check', points: 60, durationSeconds: 3600 };

/** Validates a recipient's `fields`, and compares the typed name with the account holder's. */
export async function checkRecipientName(context, { userId, fields }) {
  const name = normalizeRecipientName(fields.name);
  const accountName = await findAccountName(context, userId, normalizeAccount(fields));

  if (!accountName) return { result: 'unavailable', accountName: null };
  return { result: isSameName(name, accountName) ? 'match' : 'mismatch', accountName };
}

async function findAccountName(context, userId, account) {
  if (account.method === 'cash') return null;

  await context.rateLimiter.consumePoint(NAME_CHECK_LIMIT, userId);
  try {
    return await context.gateways.payout.findAccountName(account);
  } catch (error) {
    context.logger.warn({ err: error }, 'Failed to look up the account name');
    return null;
  }
}
