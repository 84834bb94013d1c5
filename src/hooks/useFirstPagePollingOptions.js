import { usePollingOptions } from './usePollingOptions';

/** Polls a paged query until it has a second page, which a poll would discard. */
export function useFirstPagePollingOptions(intervalMs, { currentData }) {
  return usePollingOptions(intervalMs, { isEnabled: currentData?.pages.length === 1 });
}
