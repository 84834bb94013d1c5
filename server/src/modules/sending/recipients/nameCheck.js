import { isSameSpelling } from '../../../utils/names/comparison.js';
import { normalizeAccount } from './accounts.js';
import { normalizeRecipientName } from './names.js';

// This limit and the KYC condition keep the check from serving as a reverse phone directory.
const NAME_CHECK_LIMIT = { name: 'name_check', points: 60, durationSeconds: 3600 };

/** Validates a recipient's `fields`, and compares the typed name with the account holder's. */
export async function checkRecipientName(context, { user, fields }) {
  const name = normalizeRecipientName(fields.name);
  const accountName = await findAccountName(context, user, normalizeAccount(fields));

  if (!accountName) return { result: 'unavailable', accountName: null };
  return { result: isSameSpelling(name, accountName) ? 'match' : 'mismatch', accountName };
}

async function findAccountName(context, user, account) {
  if (account.method === 'cash' || user.kycStatus !== 'approved') return null;

  await context.rateLimiter.consumePoint(NAME_CHECK_LIMIT, user.id);
  try {
    return await context.gateways.payout.findAccountName(account);
  } catch (error) {
    context.logger.warn({ err: error }, 'Failed to look up the account name');
    return null;
  }
}
