// The protocol's schema and its prose differ in letter case and in two field names, so both are read.

const REJECTION_CATEGORIES = ['validation', 'businessrule', 'identification'];
const RETRYABLE_CODES = ['duplicaterequest', 'ratelimiterror'];

export function isDuplicateRequest(error) {
  return error?.errorCode?.toLowerCase() === 'duplicaterequest';
}

/** Whether the provider definitely refused the request that `error` answers. */
export function isRejection({ errorCategory, errorCode }) {
  return (
    REJECTION_CATEGORIES.includes(errorCategory?.toLowerCase()) &&
    !RETRYABLE_CODES.includes(errorCode?.toLowerCase())
  );
}

export function getRequestStateError(requestState) {
  return requestState.error ?? requestState.errorReference;
}

export function describeError(error) {
  return error?.errordescription ?? error?.errorDescription ?? error?.errorCode ?? null;
}
