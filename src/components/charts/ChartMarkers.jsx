import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '../text/Text';
import { LABEL_HEIGHT } from './ChartAxes';

/** Whether the last half of `values` keeps further from `value` than the first half does. */
function hasMoreClearanceAtEnd(values, value) {
  const getClearance = (half) => Math.min(...half.map((other) => Math.abs(other - value)));
  const middleIndex = Math.ceil(values.length / 2);
  return getClearance(values.slice(middleIndex)) > getClearance(values.slice(0, middleIndex));
}

/**
 * Gives each marker a `top`, and an `arrow` if it lies beyond `extent`. `isInline` is set where its
 * label fits at its line without covering an earlier one, and `isAtEnd` picks the label's side.
 */
export function positionMarkers(markers, { values, extent, getTop }) {
  const positionedMarkers = [];
  for (const marker of markers) {
    const value = Number(marker.value);
    const top = getTop(value);
    const arrow = (value > extent.yMax && '↑') || (value < extent.yMin && '↓') || null;
    const isCovered = positionedMarkers.some(
      (other) => other.isInline && Math.abs(other.top - top) < LABEL_HEIGHT,
    );
    const isAtEnd = hasMoreClearanceAtEnd(values, value);
    positionedMarkers.push({ ...marker, top, arrow, isAtEnd, isInline: !arrow && !isCovered });
  }
  return positionedMarkers;
}

export function MarkerLabels({ markers }) {
  return markers
    .filter(({ isInline }) => isInline)
    .map(({ id, label, color, top, isAtEnd }) => (
      <View
        key={id}
        className={clsx(
          'absolute rounded-full bg-surface px-2 py-px',
          isAtEnd ? 'right-0' : 'left-0',
        )}
        style={{ top: top - LABEL_HEIGHT / 2 }}
      >
        <Text variant="micro" color={color}>
          {label}
        </Text>
      </View>
    ));
}

/** Lists the markers whose labels have no room on the chart. */
export function MarkerLegend({ markers }) {
  const listedMarkers = markers.filter(({ isInline }) => !isInline);
  if (listedMarkers.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-2.5">
      {listedMarkers.map(({ id, label, color, arrow }) => (
        <View key={id} className="rounded-full bg-surface px-2 py-0.5">
          <Text variant="micro" color={color}>
            {arrow ? `${arrow} ${label}` : label}
          </Text>
        </View>
      ))}
    </View>
  );
}
