import { hashText } from '../../../utils/hashing.js';

/**
 * Returns the attempt that the HTTP `request` makes, for `runMoneyAction`. `statusCode` is the status
 * of a successful response, which is stored with the result.
 */
export function readAttempt(request, statusCode = 200) {
  return {
    userId: request.user.id,
    key: request.headers['idempotency-key'],
    requestHash: hashRequest(request),
    statusCode,
  };
}

function hashRequest({ path, body = {} }) {
  const sortedFields = Object.keys(body)
    .sort()
    .map((field) => [field, body[field]]);
  return hashText(JSON.stringify([path, sortedFields]));
}
