import { ApiError } from '../errors.js';

/**
 * Calls `processItem(context, item)` for each of a periodic job's `items`. One failure does not stop
 * the others: that item stays due, so the next run repeats it.
 */
export async function processEach(context, items, processItem) {
  for (const item of items) {
    try {
      await processItem(context, item);
    } catch (error) {
      // A refusal, such as `account_frozen` or `price_stale`, is expected.
      if (error instanceof ApiError) continue;
      context.logger.error({ err: error, ...item }, `${processItem.name} failed`);
    }
  }
}
