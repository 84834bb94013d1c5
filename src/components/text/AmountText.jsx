import { View } from 'react-native';
import { useFittedFont } from '../../hooks/useFittedFont';
import { useFormatters } from '../../hooks/useFormatters';
import { Transition } from '../graphics/Transition';
import { Text } from './Text';

const CHANGE_START = { opacity: 0.4, translateY: 6 };

/** A large formatted amount that shrinks to stay on one line. It animates when `trigger` changes. */
export function AmountText({
  text,
  trigger = text,
  color,
  size = 34,
  isCentered,
  isFractionMuted,
  isNumeric,
}) {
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
      <Transition isSkippedOnMount from={CHANGE_START} trigger={trigger}>
        <Text {...textProps} color={color} className={isCentered ? 'text-center' : 'text-left'}>
          {fractionIndex < 0 ? text : text.slice(0, fractionIndex)}
          {fractionIndex < 0 ? null : (
            <Text {...textProps} color="textSecondary">
              {text.slice(fractionIndex)}
            </Text>
          )}
        </Text>
      </Transition>
    </View>
  );
}
