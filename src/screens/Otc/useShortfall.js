import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { calculateShortfall } from '../../utils/tradeOrder';
import { toTrade } from './toTrade';

/** Returns what the wallet lacks to accept a quote, or null if that is nothing or unknown. */
export function useShortfall(request) {
  const { data: balances } = useGetAvailableBalancesQuery();
  return balances ? calculateShortfall(toTrade(request), balances) : null;
}
