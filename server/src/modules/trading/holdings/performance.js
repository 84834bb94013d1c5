import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { roundDown, sumField, ZERO } from '../../../utils/amounts.js';
import { CHART_RANGES, getMeasuredSince, listPricesAt } from '../prices/history.js';
import { selectFirstEventTime, selectTotalsBefore } from './eventRepository.js';
import { EMPTY_TOTALS } from './positions.js';

const MAXIMUM_POINT_COUNT = 200;
const INTRADAY_STEPS_MS = ['1D', '1W', '1M'].map(
  (range) => CHART_RANGES[range].stepMinutes * millisecondsInMinute,
);

/**
 * Returns the `points` of the portfolio over `range`, ending now. Each has the `gainAud` since the
 * start, net of purchases and sales, and the `investedAud` that earned it. A time at which a held
 * asset has no stored price has no point; if that delays the start, `measuredSince` says until when.
 */
export async function measurePerformance(context, { user, positions, range }) {
  const now = context.clock.now();
  const rangeStartMs = range === 'ALL' ? 0 : now - CHART_RANGES[range].hours * millisecondsInHour;
  const heldSinceMs = await getHeldSinceMs(context, { user, positions });
  const startMs = Math.max(rangeStartMs, heldSinceMs);
  const stepMs = chooseStepMs(now - startMs);

  const times = listStepTimes({ startMs, endMs: now.getTime(), stepMs });
  const pastPoints = await listPastPoints(context, { userId: user.id, positions, times });
  const currentPoint = sumPositions(now, positions);
  const baseline = pastPoints[0] ?? currentPoint;

  const chartPoints = pastPoints.filter(({ time }) => time > heldSinceMs && time < now);
  return {
    points: [...chartPoints, currentPoint].map((point) => addGain(point, baseline)),
    measuredSince: getMeasuredSince(baseline.time, { start: startMs, stepMs }),
  };
}

/** A balance that no event explains counts as held since the account was opened. */
async function getHeldSinceMs(context, { user, positions }) {
  const firstEventTime = (await selectFirstEventTime(context, user.id)) ?? context.clock.now();
  const hasUnrecordedAmount = positions.some(({ unrecordedAmount }) => !unrecordedAmount.eq(ZERO));
  return Math.min(firstEventTime, hasUnrecordedAmount ? user.createdAt : Infinity);
}

function chooseStepMs(durationMs) {
  const minimumStepMs = durationMs / MAXIMUM_POINT_COUNT;
  const intradayStepMs = INTRADAY_STEPS_MS.find((stepMs) => stepMs >= minimumStepMs);
  return intradayStepMs ?? Math.ceil(minimumStepMs / millisecondsInDay) * millisecondsInDay;
}

/** Lists the multiples of `stepMs`, at which prices are stored, from the last one up to `startMs`. */
function listStepTimes({ startMs, endMs, stepMs }) {
  const firstIndex = Math.floor(startMs / stepMs);
  const length = Math.floor(endMs / stepMs) - firstIndex + 1;
  return Array.from({ length }, (_, index) => new Date((firstIndex + index) * stepMs));
}

async function listPastPoints(context, { userId, positions, times }) {
  const assets = positions.map(({ asset }) => asset);
  const findTotals = indexRows(await selectTotalsBefore(context, { userId, assets, times }));
  const findPrice = indexRows(await listPricesAt(context, { assets, times }));

  return times.flatMap((time) => {
    const pastPositions = positions.map(({ asset, unrecordedAmount }) => {
      const totals = findTotals(asset, time) ?? EMPTY_TOTALS;
      const amount = totals.netAmount.plus(unrecordedAmount);
      const priceAud = amount.eq(ZERO) ? ZERO : findPrice(asset, time)?.aud;
      return priceAud && { ...totals, valueAud: roundDown(amount.times(priceAud), 'AUD') };
    });
    return pastPositions.every(Boolean) ? [sumPositions(time, pastPositions)] : [];
  });
}

/** Returns a function that finds the one of `rows` with an `asset` and a `time`. */
function indexRows(rows) {
  const toKey = (asset, time) => `${asset} ${time.getTime()}`;
  const rowsByKey = new Map(rows.map((row) => [toKey(row.asset, row.time), row]));
  return (asset, time) => rowsByKey.get(toKey(asset, time));
}

function sumPositions(time, positions) {
  return {
    time,
    valueAud: sumField(positions, 'valueAud'),
    purchasesAud: sumField(positions, 'purchasesAud'),
    salesAud: sumField(positions, 'salesAud'),
  };
}

function addGain({ time, valueAud, purchasesAud, salesAud }, baseline) {
  const investedAud = baseline.valueAud.plus(purchasesAud).minus(baseline.purchasesAud);
  const gainAud = valueAud.plus(salesAud).minus(baseline.salesAud).minus(investedAud);
  return { time, valueAud, investedAud, gainAud };
}
