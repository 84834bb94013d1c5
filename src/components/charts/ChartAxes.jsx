import { millisecondsInDay } from 'date-fns/constants';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Text } from '../text/Text';
import { interpolateTime } from './chartGeometry';

export const LABEL_HEIGHT = 16;
const TIME_FRACTIONS = { standard: [0, 1 / 3, 2 / 3, 1], narrow: [0, 1 / 2, 1] };
const THOUSANDS_MINIMUM = 10_000;

function AxisLabel(props) {
  return <Text variant="micro" color="textSecondary" isNumeric numberOfLines={1} {...props} />;
}

/** Labels the `ticks` of listTicks. `getTop` maps a value to its offset in points. */
export function ValueAxis({ ticks: { values, decimals }, getTop }) {
  const { formatNumber } = useFormatters();
  const isInThousands = values[0] >= THOUSANDS_MINIMUM && decimals === 0;
  const formatTick = (value) =>
    isInThousands ? `${formatNumber(value / 1000)}k` : formatNumber(value, decimals);

  return (
    <View aria-hidden className="w-[52px]">
      {values.map((value) => (
        <AxisLabel
          key={value}
          className="absolute right-0"
          style={{ top: getTop(value) - LABEL_HEIGHT / 2 }}
        >
          {formatTick(value)}
        </AxisLabel>
      ))}
    </View>
  );
}

export function TimeAxis({ points }) {
  const { formatTime, formatShortDate, formatShortMonth } = useFormatters();
  const fractions = TIME_FRACTIONS[useIsNarrowScreen() ? 'narrow' : 'standard'];
  const timesMs = fractions.map((fraction) => interpolateTime(points, fraction));
  const dayCount = (timesMs.at(-1) - timesMs[0]) / millisecondsInDay;
  const formatLongerSpan = dayCount < 120 ? formatShortDate : formatShortMonth;
  const formatTick = dayCount < 3 ? formatTime : formatLongerSpan;

  return (
    <View aria-hidden className="mr-[52px] flex-row justify-between pt-2">
      {timesMs.map((timeMs, index) => (
        <AxisLabel key={fractions[index]}>{formatTick(new Date(timeMs).toISOString())}</AxisLabel>
      ))}
    </View>
  );
}
