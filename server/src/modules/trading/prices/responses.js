import { addSeconds } from 'date-fns/addSeconds';
import { getSecondsUntil } from '../../../utils/dates.js';
import { MAXIMUM_PRICE_AGE_SECONDS, SPREAD_BPS } from './rules.js';
import { formatPercentage } from './valuation.js';

export function formatPrice({ asset, aud, fetchedAt, isPaused, history }, now) {
  const expiresAt = isPaused ? now : addSeconds(fetchedAt, MAXIMUM_PRICE_AGE_SECONDS);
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
    isPaused,
    expiresInSeconds: getSecondsUntil(expiresAt, now),
  };
}

export function formatPricePoint({ aud, fetchedAt }) {
  return { aud: aud.toFixed(), fetchedAt };
}
