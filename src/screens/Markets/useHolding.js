import { shallowEqual, useSelector } from 'react-redux';
import { selectHoldingsResult } from '../../services/holdingsApi';

/** Returns the cached `holding` of `asset`, if any. `isLoaded` says whether its absence is known. */
export function useHolding(asset) {
  return useSelector((state) => {
    const { data, error } = selectHoldingsResult(state);
    const holding = data?.items.find((item) => item.asset === asset);
    return { holding, isLoaded: Boolean(data), isError: !data && Boolean(error) };
  }, shallowEqual);
}
