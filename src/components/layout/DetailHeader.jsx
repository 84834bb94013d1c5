import { View } from 'react-native';
import { AmountText } from '../text/AmountText';
import { Text } from '../text/Text';

/** The top of a detail screen: a 64-point `icon`, the amount, a caption and a StatusBadge. */
export function DetailHeader({ icon, amount, amountColor, caption, badge }) {
  return (
    <View className="items-center pb-1.5">
      <View className="mb-2">{icon}</View>
      <AmountText isCentered text={amount} color={amountColor} />
      <Text color="textSecondary" className="text-center">
        {caption}
      </Text>
      {badge ? <View className="mt-2.5">{badge}</View> : null}
    </View>
  );
}
