import { View } from 'react-native';
import { useFittedFont } from '../../hooks/useFittedFont';
import { useFormatters } from '../../hooks/useFormatters';
import { Text } from './Text';

/** A large formatted amount that shrinks to stay on one line. */
export function AmountText({ text, color, size = 34, isCentered, isFractionMuted, isNumeric }) {
  const { decimalSeparator } = useFormatters();
  const { fontSize, lineHeight, onLayout } = useFittedFont(text, size);
  const fractionIndex = isFractionMuted ? text.indexOf(decimalSeparator) : -1;
  const textProps = {
    variant: 'amount',
    allowFontScaling: false,
    isNumeric,
    style: { fontSize, lineHeight },
  };

  return (
    <View className="self-stretch" onLayout={onLayout}>
      <Text {...textProps} color={color} className={isCentered ? 'text-center' : 'text-left'}>
        {fractionIndex < 0 ? text : text.slice(0, fractionIndex)}
        {fractionIndex < 0 ? null : (
          <Text {...textProps} color="textSecondary">
            {text.slice(fractionIndex)}
          </Text>
        )}
      </Text>
    </View>
  );
}
