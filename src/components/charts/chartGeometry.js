// A flat series gets this fraction of its value above and below it.
const FLAT_SERIES_MARGIN = 0.01;
// The chart extends below its lowest value by this fraction of its extent.
const BASELINE_MARGIN = 0.12;
// A marker widens the chart by at most this fraction of the extent, so the line keeps its shape.
const MARKER_MARGIN = 0.5;
const MAXIMUM_TICK_COUNT = 5;

export const getPointTime = (point) => Date.parse(point.time);

/** Returns the vertical extent of `values`, widened for a flat series so that it is centred. */
export function getValueExtent(values) {
  const [yMin, yMax] = [Math.min(...values), Math.max(...values)];
  const margin = yMin === yMax ? yMax * FLAT_SERIES_MARGIN || 1 : 0;
  return { yMin: yMin - margin, yMax: yMax + margin };
}

/** Returns the extent that shows `values`, and those of `markerValues` that are near them. */
export function getChartExtent(values, markerValues) {
  const seriesExtent = getValueExtent(values);
  const markerMargin = (seriesExtent.yMax - seriesExtent.yMin) * MARKER_MARGIN;
  const nearValues = markerValues.filter(
    (value) =>
      value >= seriesExtent.yMin - markerMargin && value <= seriesExtent.yMax + markerMargin,
  );
  const { yMin, yMax } = getValueExtent([seriesExtent.yMin, seriesExtent.yMax, ...nearValues]);
  return { yMin: yMin - (yMax - yMin) * BASELINE_MARGIN, yMax };
}

/** Returns the round `values` within an extent, and the `decimals` that tell them apart. */
export function listTicks({ yMin, yMax }) {
  const minimumStep = (yMax - yMin) / MAXIMUM_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = [1, 2, 5, 10]
    .map((factor) => factor * magnitude)
    .find((size) => size >= minimumStep);

  const firstIndex = Math.ceil(Math.max(yMin, 0) / step);
  const length = Math.floor(yMax / step) - firstIndex + 1;
  return {
    values: Array.from({ length }, (_, index) => (firstIndex + index) * step),
    decimals: Math.max(0, -Math.floor(Math.log10(step))),
  };
}

/** Returns the time, in milliseconds, at `fraction` of the way from the first point to the last. */
export function interpolateTime(points, fraction) {
  const startTime = getPointTime(points[0]);
  return startTime + fraction * (getPointTime(points.at(-1)) - startTime);
}

export function findNearestPoint(points, fraction) {
  const time = interpolateTime(points, fraction);
  const getDistance = (point) => Math.abs(getPointTime(point) - time);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
