import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useSecondsRemaining } from '../../hooks/useDeadline';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../text/Text';

const RING = { cx: 10, cy: 10, r: 8, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const WARNING_FRACTION = 1 / 6;

const formatClock = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/**
 * Shows `label` and the time until `deadlineMs`, with a ring that empties over `totalSeconds`. Any
 * `endLabel` replaces the label and the time at zero.
 */
export function Countdown({ label, endLabel, deadlineMs, totalSeconds }) {
  const { colors } = useTheme();
  const seconds = useSecondsRemaining(deadlineMs);
  const remainingFraction = Math.min(1, seconds / totalSeconds);
  const hasEnded = seconds === 0 && Boolean(endLabel);

  return (
    <View accessible role="timer" className="flex-row items-center justify-center gap-2">
      <Svg width={20} height={20}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={remainingFraction > WARNING_FRACTION ? colors.positive : colors.warning}
          strokeDasharray={[CIRCUMFERENCE * remainingFraction, CIRCUMFERENCE]}
          transform="rotate(-90 10 10)"
        />
      </Svg>
      <Text maxFontSizeMultiplier={1.5} className="shrink">
        {hasEnded ? endLabel : label}
      </Text>
      {hasEnded ? null : (
        <Text variant="row" isNumeric maxFontSizeMultiplier={1.5}>
          {formatClock(seconds)}
        </Text>
      )}
    </View>
  );
}
