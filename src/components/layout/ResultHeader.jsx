import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { EmptyState } from '../feedback/EmptyState';
import { ResultGraphic } from '../graphics/ResultGraphic';
import { AmountText } from '../text/AmountText';
import { Text } from '../text/Text';

const RESULTS = {
  positive: { icon: 'checkmark', haptic: 'success' },
  warning: { icon: 'time-outline', haptic: 'warning' },
  neutral: { icon: 'close', haptic: 'warning' },
  negative: { icon: 'close', haptic: 'error' },
};

/** Announces the result of a money action with a short animation and a haptic. Any `amount` leads. */
export function ResultHeader({
  tone = 'positive',
  icon = RESULTS[tone].icon,
  badges,
  title,
  amount,
  message,
}) {
  const { playHaptic } = useDeviceServices();
  const scale = useSharedValue(useReducedMotion() ? 1 : 0.5);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(title);

  useEffect(() => {
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.55 }));
    playHaptic(RESULTS[tone].haptic);
  }, [playHaptic, scale, tone]);

  const graphic = (
    <Animated.View style={scaleStyle}>
      <ResultGraphic icon={icon} tone={tone} badges={badges} />
    </Animated.View>
  );
  if (!amount) return <EmptyState title={title} message={message} graphic={graphic} />;

  return (
    <View className="grow items-center justify-center px-2 pb-3">
      <View className="-my-5 scale-75">{graphic}</View>
      <Text role="heading" variant="section" className="mt-4 text-center">
        {title}
      </Text>
      <AmountText isCentered text={amount} />
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
