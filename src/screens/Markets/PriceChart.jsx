import { useId, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { AreaChart } from 'react-native-svg-charts';
import { useTheme } from '../../hooks/useTheme';
import { findNearestPoint, getPointTime, getValueExtent } from './chartGeometry';

const CHART_INSET = { top: 12 };
// Extends the filled area below the lowest price, as a fraction of the price range.
const BASELINE_MARGIN = 0.12;
// A vertical drag of this distance scrolls the screen in place of scrubbing.
const GESTURE_THRESHOLD = [-8, 8];

// AreaChart passes `line`, `x`, `y` and `height` to each of its children.
function PriceLine({ line, color, gradientId }) {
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
        cy={y(Number(point.aud))}
        r={6.5}
        fill={color}
        stroke={colors.background}
        strokeWidth={3}
      />
    </>
  );
}

/** Fills its parent. `onScrub` receives the point under the finger, and null when it lifts. */
export function PriceChart({ points, scrubbedPoint, color, label, onScrub }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(1);

  const { yMin, yMax } = getValueExtent(points.map((point) => Number(point.aud)));
  const baseline = yMin - (yMax - yMin) * BASELINE_MARGIN;
  const scrubTo = ({ x }) => onScrub(findNearestPoint(points, x / width));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(GESTURE_THRESHOLD)
    .failOffsetY(GESTURE_THRESHOLD)
    .onStart(scrubTo)
    .onUpdate(scrubTo)
    .onFinalize(() => onScrub(null));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="flex-1"
      >
        <AreaChart
          data={points}
          xAccessor={({ item }) => getPointTime(item)}
          yAccessor={({ item }) => Number(item.aud)}
          yMin={baseline}
          yMax={yMax}
          start={baseline}
          contentInset={CHART_INSET}
          svg={{ fill: `url(#${gradientId})` }}
          style={{ flex: 1 }}
        >
          <PriceLine belowChart color={colors[color]} gradientId={gradientId} />
          {scrubbedPoint ? <Cursor point={scrubbedPoint} color={colors[color]} /> : null}
        </AreaChart>
      </View>
    </GestureDetector>
  );
}
