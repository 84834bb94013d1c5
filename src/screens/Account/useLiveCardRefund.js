import { useState } from 'react';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useGetActivityInfiniteQuery } from '../../services/activityApi';

const POLLING_INTERVAL_MS = 5000;
const CARD_FILTER = { type: 'funding' };

/** Follows the activity of a card refund in the feed for as long as it is pending. */
export function useLiveCardRefund(initialActivity) {
  const [activity, setActivity] = useState(initialActivity);
  const isPending = activity.status === 'pending';
  const { currentData } = useGetActivityInfiniteQuery(CARD_FILTER, {
    ...usePollingOptions(POLLING_INTERVAL_MS),
    skip: !isPending,
  });

  const latestActivity = currentData?.pages[0].items.find(({ id }) => id === activity.id);
  if (isPending && latestActivity && latestActivity !== activity) setActivity(latestActivity);
  return activity;
}
