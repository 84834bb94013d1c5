import { subHours } from 'date-fns/subHours';
import { createCommonError } from '../../../errors.js';
import { withUserLock } from '../../identity/users/service.js';
import { createIdempotencyError } from './errors.js';
import { deleteResultsBefore, insertResult, selectResult } from './repository.js';

const RETENTION_HOURS = 30 * 24;

/**
 * Returns the stored result for `key`, or else calls `action` and stores its result in the same
 * transaction. The caller holds the row lock of `userId`.
 */
export async function runOncePerKey(context, { userId, key, requestHash, statusCode }, action) {
  const storedResult = await selectResult(context, { userId, key });
  if (storedResult?.requestHash === requestHash) return storedResult.body;
  if (storedResult) throw createIdempotencyError('idempotency_key_reused');

  const body = await action();
  await insertResult(context, { userId, key, requestHash, statusCode, body });
  return body;
}

/** Takes the user's lock, so that it waits for the outcome of a money action in progress. */
export async function getStoredResult(context, { userId, key }) {
  const result = await withUserLock(context, userId, (transaction) =>
    selectResult(transaction, { userId, key }),
  );
  if (!result) throw createCommonError('not_found');
  return { statusCode: result.statusCode, body: result.body };
}

export function pruneStoredResults(context) {
  return deleteResultsBefore(context, subHours(context.clock.now(), RETENTION_HOURS));
}
