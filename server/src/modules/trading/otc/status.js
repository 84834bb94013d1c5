import { isExpired } from '../../../utils/dates.js';
import { createQuoteError } from '../../sending/quotes/errors.js';
import { createOtcError } from './errors.js';

const OPEN_STATUSES = ['requested', 'quoted'];

/** Returns `request` as it stands at `now`, without waiting for the expiry job. */
export function applyExpiry(request, now) {
  const isOverdue = OPEN_STATUSES.includes(request.status) && isExpired(request.expiresAt, now);
  return isOverdue ? { ...request, status: 'expired', updatedAt: request.expiresAt } : request;
}

export function assertOpen(request, now) {
  const { status } = applyExpiry(request, now);
  if (status === 'expired' && request.quotedPrice) throw createQuoteError('quote_expired');
  if (!OPEN_STATUSES.includes(status)) throw createOtcError('otc_request_closed', { status });
}
