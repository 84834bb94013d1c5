import Big from 'big.js';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { usePrice, usePriceFreshness } from '../../hooks/usePrices';
import { useGetPriceHistoryQuery } from '../../services/pricesApi';

const HISTORY_POLLING_INTERVAL_MS = 60_000;

/** Returns the chart `points`, low and high of `asset` over `range`, each up to its latest price. */
export function usePriceHistory(asset, range) {
  const { aud } = usePrice(asset);
  const { fetchedAt } = usePriceFreshness([asset]);
  const query = useGetPriceHistoryQuery(
    { asset, range },
    usePollingOptions(HISTORY_POLLING_INTERVAL_MS),
  );
  const { items = [], lowAud, highAud } = query.currentData ?? {};

  const points = [...items.filter((point) => point.fetchedAt < fetchedAt), { aud, fetchedAt }].map(
    (point) => ({ time: point.fetchedAt, value: point.aud }),
  );
  const extremes = [lowAud ?? aud, aud, highAud ?? aud]
    .map((value) => new Big(value))
    .sort((first, second) => first.cmp(second));
  return {
    query,
    points,
    hasChart: points.length > 1,
    lowAud: extremes[0],
    highAud: extremes.at(-1),
  };
}
