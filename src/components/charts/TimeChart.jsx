import { useId, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { AreaChart } from 'react-native-svg-charts';
import { useTheme } from '../../hooks/useTheme';
import { Transition } from '../graphics/Transition';
import { TimeAxis, ValueAxis } from './ChartAxes';
import { findNearestPoint, getChartExtent, getPointTime, listTicks } from './chartGeometry';
import { MarkerLabels, MarkerLegend, positionMarkers } from './ChartMarkers';

const CHART_INSET = { top: 12 };
const ENTRANCE_START = { opacity: 0, scaleY: 0.7 };
const PLOT_STYLE = { flex: 1, transformOrigin: 'bottom' };
// A vertical drag of this distance scrolls the screen in place of scrubbing.
const GESTURE_THRESHOLD = [-8, 8];

// AreaChart passes `line`, `x`, `y`, `width` and `height` to each of its children.
function HorizontalLine({ y, width, value, stroke, isDashed }) {
  const top = y(Number(value));
  return (
    <Line
      x2={width}
      y1={top}
      y2={top}
      stroke={stroke}
      strokeDasharray={isDashed ? [4, 4] : undefined}
    />
  );
}

function SeriesLine({ line, color, gradientId }) {
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.3} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={line} fill="none" stroke={color} strokeWidth={2.2} strokeLinejoin="round" />
    </>
  );
}

function Cursor({ x, y, height, point, color }) {
  const { colors } = useTheme();
  const centerX = x(getPointTime(point));
  return (
    <>
      <Line
        x1={centerX}
        x2={centerX}
        y2={height}
        stroke={colors.textSecondary}
        strokeDasharray={[3, 4]}
      />
      <Circle
        cx={centerX}
        cy={y(Number(point.value))}
        r={6.5}
        fill={color}
        stroke={colors.background}
        strokeWidth={3}
      />
    </>
  );
}

function useScrubbing({ points, onScrub }) {
  const [width, setWidth] = useState(1);
  const [scrubbedPoint, setScrubbedPoint] = useState(null);

  function selectPoint(point) {
    setScrubbedPoint(point);
    onScrub?.(point);
  }

  const scrubTo = ({ x }) => selectPoint(findNearestPoint(points, x / width));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(GESTURE_THRESHOLD)
    .failOffsetY(GESTURE_THRESHOLD)
    .onStart(scrubTo)
    .onUpdate(scrubTo)
    .onFinalize(() => selectPoint(null));
  return { gesture, scrubbedPoint, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}

/**
 * A line chart of a value over time, which the user can scrub. It animates in when it mounts, so
 * give it the range as its `key`.
 *
 * @param {object} props
 * @param {{ time: string, value: string }[]} props.points At least two, oldest first.
 * @param {string} props.color A colour token.
 * @param {string} props.label Describes the chart to a screen reader.
 * @param {{ id: string, value: string, label: string, color: string }[]} [props.markers] Dashed lines.
 * @param {(point: object | null) => void} [props.onScrub] Gets null when the finger lifts.
 */
export function TimeChart({ points, height, color, label, hasAxes, markers = [], onScrub }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { gesture, scrubbedPoint, onLayout } = useScrubbing({ points, onScrub });

  const toNumbers = (items) => items.map(({ value }) => Number(value));
  const values = toNumbers(points);
  const extent = getChartExtent(values, toNumbers(markers));
  const getTop = (value) =>
    height - ((height - CHART_INSET.top) * (value - extent.yMin)) / (extent.yMax - extent.yMin);
  const ticks = listTicks(extent);
  const positionedMarkers = positionMarkers(markers, { values, extent, getTop });

  return (
    <View>
      <View className="flex-row" style={{ height }}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={onLayout} className="flex-1">
            <View accessible role="img" aria-label={label} className="flex-1">
              <Transition from={ENTRANCE_START} style={PLOT_STYLE}>
                <AreaChart
                  {...extent}
                  data={points}
                  xAccessor={({ item }) => getPointTime(item)}
                  yAccessor={({ item }) => Number(item.value)}
                  start={extent.yMin}
                  contentInset={CHART_INSET}
                  svg={{ fill: `url(#${gradientId})` }}
                  style={{ flex: 1 }}
                >
                  {(hasAxes ? ticks.values : []).map((value) => (
                    <HorizontalLine key={value} belowChart value={value} stroke={colors.border} />
                  ))}
                  <SeriesLine belowChart color={colors[color]} gradientId={gradientId} />
                  {positionedMarkers
                    .filter(({ arrow }) => !arrow)
                    .map((marker) => (
                      <HorizontalLine
                        key={marker.id}
                        isDashed
                        value={marker.value}
                        stroke={colors[marker.color]}
                      />
                    ))}
                  {scrubbedPoint ? <Cursor point={scrubbedPoint} color={colors[color]} /> : null}
                </AreaChart>
              </Transition>
            </View>
            <MarkerLabels markers={positionedMarkers} />
          </View>
        </GestureDetector>
        {hasAxes ? <ValueAxis ticks={ticks} getTop={getTop} /> : null}
      </View>
      {hasAxes ? <TimeAxis points={points} /> : null}
      <MarkerLegend markers={positionedMarkers} />
    </View>
  );
}
