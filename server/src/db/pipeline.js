import { Socket } from 'node:net';

/** Sends the statements of one tick in one system call. pg corks its socket around each of them. */
export class BatchingSocket extends Socket {
  uncork() {
    process.nextTick(() => super.uncork());
  }
}

/**
 * Returns the results of `operations`, promises that were started together in one transaction. Their
 * first statements share a round trip, and PostgreSQL runs those in order.
 *
 * Unlike Promise.all, it waits for all of them, so that none outlives the transaction, and throws
 * the first failure in order, since the later ones only report the aborted transaction.
 */
export async function awaitPipeline(operations) {
  const results = await Promise.allSettled(operations);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  return results.map(({ value }) => value);
}
