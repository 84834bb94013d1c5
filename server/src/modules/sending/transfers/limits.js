import { subHours } from 'date-fns/subHours';
import { Big, formatAmount } from '../../../utils/amounts.js';
import { isUnderPaymentReview } from '../../identity/users/guards.js';
import { TRANSFER_RULES } from '../quotes/rules.js';
import { createTransferError } from './errors.js';
import { selectUsage } from './repository.js';

const { rollingLimitAud, rollingLimitDays } = TRANSFER_RULES;

// The flag rules never reach a customer, so they are not part of TRANSFER_RULES.
const FLAGGED_AMOUNT_AUD = new Big('10000');
const FLAGGED_COUNT_PER_HOUR = 3;

/**
 * Returns `{ remainingLimitAud, lastHourCount }` before the user's next transfer. With `quoteId`, it
 * also returns `quoteTransferId`, the ID of any transfer that has used that quote.
 */
export async function getRecentUsage(context, userId, quoteId) {
  const now = context.clock.now();
  const { sentAud, lastHourCount, quoteTransferId } = await selectUsage(context, {
    userId,
    quoteId,
    windowStart: subHours(now, rollingLimitDays * 24),
    lastHourStart: subHours(now, 1),
  });
  return { remainingLimitAud: rollingLimitAud.minus(sentAud), lastHourCount, quoteTransferId };
}

export function assertWithinRollingLimit(sendAud, { remainingLimitAud }) {
  if (sendAud.lte(remainingLimitAud)) return;
  throw createTransferError('rolling_limit_exceeded', {
    remainingLimitAud: formatAmount(remainingLimitAud, 'AUD'),
  });
}

export function findFlagReason(sendAud, { lastHourCount }) {
  if (isLargeAmount(sendAud)) return 'large_amount';
  if (lastHourCount + 1 >= FLAGGED_COUNT_PER_HOUR) return 'velocity';
  return null;
}

export function isLargeAmount(sendAud) {
  return sendAud.gte(FLAGGED_AMOUNT_AUD);
}

/** The flag that the sender's own account gives a payment that no other rule has flagged. */
export function findSenderFlagReason(context, sender) {
  return isUnderPaymentReview(context, sender) ? 'account_changed' : null;
}
