import { View } from 'react-native';
import { Text } from './Text';

/** A caption above its value. */
export function Statistic({ label, value, labelColor = 'textSecondary', valueColor, className }) {
  return (
    <View accessible className={className}>
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
      <Text variant="row" color={valueColor}>
        {value}
      </Text>
    </View>
  );
}
