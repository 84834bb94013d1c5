import { createCommonError } from '../../../errors.js';
import { isExpired } from '../../../utils/dates.js';
import { defineLifecycle } from '../../../utils/lifecycle.js';
import { closeCases } from '../../core/cases/service.js';
import { createOtcError } from './errors.js';
import { updateOtcRequest } from './repository.js';

const otcLifecycle = defineLifecycle('an OTC request', {
  requested: ['quoted', 'declined', 'expired'],
  quoted: ['accepted', 'declined', 'expired'],
  accepted: [],
  declined: [],
  expired: [],
});

/** Returns `request` as it stands at `now`, without waiting for the expiry job. */
export function applyExpiry(request, now) {
  const isOverdue = otcLifecycle.isOpen(request.status) && isExpired(request.expiresAt, now);
  return isOverdue ? { ...request, status: 'expired', updatedAt: request.expiresAt } : request;
}

export function assertOpen(request, now) {
  const { status } = applyExpiry(request, now);
  if (status === 'expired' && request.quotedPrice) throw createCommonError('quote_expired');
  if (!otcLifecycle.isOpen(status)) throw createOtcError('otc_request_closed', { status });
}

/** Applies `changes`, which include the next `status`, to a `request` that the caller has locked. */
export async function changeRequestStatus(context, request, changes) {
  otcLifecycle.assertTransition(request.status, changes.status);
  await closeRequestCase(context, request, changes);
  return updateOtcRequest(context, request.id, changes);
}

export function closeRequestCase(context, request, { status, operatorId, reason }) {
  const resolution = { outcome: status, operatorId, reason };
  return closeCases(context, { types: ['otc_request'], subjectId: request.id, ...resolution });
}
