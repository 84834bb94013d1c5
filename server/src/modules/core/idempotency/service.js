import { subHours } from 'date-fns/subHours';
import { createIdempotencyError } from './errors.js';
import {
  deleteResultsBefore,
  insertCancellation,
  insertResult,
  selectResult,
} from './repository.js';

const RETENTION_HOURS = 30 * 24;

// The caller of each function that takes a `transaction` holds the row lock of `userId`.

/**
 * Returns the stored result of `attempt.key`, or else calls `action` and stores its result in the
 * same transaction. An attempt without a key always calls `action`.
 */
export async function runOncePerKey(transaction, attempt, action) {
  const { userId, key, requestHash = '', statusCode = 200 } = attempt;
  if (key === undefined) return action();

  const storedResult = await selectResult(transaction, { userId, key });
  if (storedResult?.isCancelled) throw createIdempotencyError('idempotency_key_cancelled');
  if (storedResult?.requestHash === requestHash) return storedResult.body;
  if (storedResult) throw createIdempotencyError('idempotency_key_reused');

  const body = await action();
  await insertResult(transaction, { userId, key, requestHash, statusCode, body });
  return body;
}

/** Returns `{ statusCode, body }` if an action has committed under `key`. */
export async function findStoredResult(transaction, { userId, key }) {
  const result = await selectResult(transaction, { userId, key });
  if (!result || result.isCancelled) return undefined;
  return { statusCode: result.statusCode, body: result.body };
}

/** Returns the stored result of `key` if it has one. Otherwise, no action can ever commit under it. */
export async function cancelKey(transaction, { userId, key }) {
  await insertCancellation(transaction, { userId, key });
  return findStoredResult(transaction, { userId, key });
}

export function pruneStoredResults(context) {
  return deleteResultsBefore(context, subHours(context.clock.now(), RETENTION_HOURS));
}
