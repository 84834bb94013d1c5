const FLAT_SERIES_MARGIN = 1;

export const getPointTime = (point) => Date.parse(point.fetchedAt);

/** Returns the vertical extent of `values`, widened for a flat series so that it is centred. */
export function getValueExtent(values) {
  const [yMin, yMax] = [Math.min(...values), Math.max(...values)];
  const margin = yMin === yMax ? FLAT_SERIES_MARGIN : 0;
  return { yMin: yMin - margin, yMax: yMax + margin };
}

/** Finds the point nearest to `fraction` of the time from the first point to the last. */
export function findNearestPoint(points, fraction) {
  const startTime = getPointTime(points[0]);
  const time = startTime + fraction * (getPointTime(points.at(-1)) - startTime);
  const getDistance = (point) => Math.abs(getPointTime(point) - time);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
