// Until a transaction exists, a payoutRef names the request state: `request:<id>`, followed by
// `:<pollCount>`, the number of polls left, if the provider has a pollLimit.

const REF_PATTERN = /^request:([^:]+)(?::(\d+))?$/;

export function formatRequestStateRef({ id, pollCount }) {
  return Number.isInteger(pollCount) ? `request:${id}:${pollCount}` : `request:${id}`;
}

/** Returns `{ id, pollCount }`, or null if `payoutRef` names a transaction. */
export function parseRequestStateRef(payoutRef) {
  const match = payoutRef.match(REF_PATTERN);
  return match && { id: match[1], pollCount: match[2] && Number(match[2]) };
}
