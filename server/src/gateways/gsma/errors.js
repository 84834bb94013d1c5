// The protocol's schema and its prose differ in letter case and in two field names, so both are read.

const REJECTION_CATEGORIES = ['validation', 'businessrule', 'identification'];
const RETRYABLE_CODES = ['duplicaterequest', 'ratelimiterror'];
const ACCOUNT_CODES = ['identifiererror', 'incorrectstate'];
const RECIPIENT_LIMIT_CODES = ['maxbalanceexceeded', 'greaterthantransactionmaxvalue'];

export function isDuplicateRequest(error) {
  return error?.errorCode?.toLowerCase() === 'duplicaterequest';
}

/** Whether the provider definitely refused the request that failed with `error`. */
export function isRejection({ errorCategory, errorCode }) {
  return (
    REJECTION_CATEGORIES.includes(errorCategory?.toLowerCase()) &&
    !RETRYABLE_CODES.includes(errorCode?.toLowerCase())
  );
}

/** Whether an earlier request with the same body must have had the same rejection. */
export function isPermanentRejection({ errorCategory, errorCode }) {
  return (
    errorCategory.toLowerCase() === 'validation' || ACCOUNT_CODES.includes(errorCode?.toLowerCase())
  );
}

export function getFailureCause(error) {
  const code = error?.errorCode?.toLowerCase();
  if (ACCOUNT_CODES.includes(code)) return 'account_unavailable';
  return RECIPIENT_LIMIT_CODES.includes(code) ? 'recipient_limit' : null;
}

export function getRequestStateError(requestState) {
  return requestState.error ?? requestState.errorReference;
}

export function describeError(error) {
  return error?.errordescription ?? error?.errorDescription ?? error?.errorCode ?? null;
}
