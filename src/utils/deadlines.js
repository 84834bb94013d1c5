/**
 * Adds `deadlineMs`, the expiry on the phone's clock, to a response that has `expiresInSeconds`.
 * It never reads `expiresAt`, so a wrong phone clock does not change the duration.
 */
export function addDeadline(response) {
  const { expiresInSeconds } = response;
  const deadlineMs = expiresInSeconds === null ? null : Date.now() + expiresInSeconds * 1000;
  return { ...response, deadlineMs };
}
