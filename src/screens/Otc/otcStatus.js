// The user chose, or let happen, every other ending, so those are neutral.
const STATUS_TONES = {
  requested: 'warning',
  quoted: 'positive',
  accepted: 'positive',
  declinedByDesk: 'negative',
};

export const isRequestOpen = ({ status }) => status === 'requested' || status === 'quoted';

/** Tells apart the ways in which a request is declined or expires. */
function getStatusKey({ status, quotedPrice, declinedBy }) {
  if (status === 'expired') return quotedPrice ? 'quoteExpired' : 'requestExpired';
  if (declinedBy === 'operator') return 'declinedByDesk';
  return status === 'declined' && !quotedPrice ? 'withdrawn' : status;
}

export function describeStatus(t, request) {
  const key = getStatusKey(request);
  return { label: t(`otc.statuses.${key}`), tone: STATUS_TONES[key] ?? 'neutral' };
}
