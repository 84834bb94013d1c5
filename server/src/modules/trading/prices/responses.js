import { addSeconds } from 'date-fns/addSeconds';
import { getSecondsUntil } from '../../../utils/dates.js';
import { MAXIMUM_PRICE_AGE_SECONDS, SPREAD_BPS } from './rules.js';
import { formatPercentage } from './valuation.js';

export function formatPrice({ asset, aud, fetchedAt, history }, now) {
  const openingAud = history[0].aud;
  const changeAud = aud.minus(openingAud);
  return {
    asset,
    aud: aud.toFixed(),
    change24hAud: changeAud.toFixed(),
    change24hPct: formatPercentage(changeAud, openingAud),
    spreadBps: SPREAD_BPS[asset],
    sparkline: history.map((point) => point.aud.toFixed()),
    fetchedAt,
    expiresInSeconds: getSecondsUntil(addSeconds(fetchedAt, MAXIMUM_PRICE_AGE_SECONDS), now),
  };
}

export function formatPricePoint({ aud, fetchedAt }) {
  return { aud: aud.toFixed(), fetchedAt };
}
