import { LineChart } from 'react-native-svg-charts';
import { useTheme } from '../../hooks/useTheme';
import { getValueExtent } from './chartGeometry';

const CONTENT_INSET = { top: 2, bottom: 2, left: 1, right: 1 };

export function Sparkline({ prices, color, height }) {
  const { colors } = useTheme();
  const values = prices.map(Number);
  return (
    <LineChart
      {...getValueExtent(values)}
      data={values}
      style={{ width: 52, height }}
      contentInset={CONTENT_INSET}
      svg={{ stroke: colors[color], strokeWidth: 1.6, strokeLinejoin: 'round' }}
    />
  );
}
