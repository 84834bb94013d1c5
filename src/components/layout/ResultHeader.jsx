import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { EmptyState } from '../feedback/EmptyState';
import { Illustration } from '../graphics/Illustration';

const RESULTS = {
  positive: { icon: 'checkmark', haptic: 'success' },
  warning: { icon: 'time-outline', haptic: 'warning' },
  neutral: { icon: 'close', haptic: 'warning' },
  negative: { icon: 'close', haptic: 'error' },
};

/** Announces the result of a money action with a short animation and a haptic. */
export function ResultHeader({
  tone = 'positive',
  icon = RESULTS[tone].icon,
  badges,
  title,
  message,
}) {
  const { playHaptic } = useDeviceServices();
  const scale = useSharedValue(0.5);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(title);

  useEffect(() => {
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.55 }));
    playHaptic(RESULTS[tone].haptic);
  }, [playHaptic, scale, tone]);

  return (
    <EmptyState
      title={title}
      message={message}
      illustration={
        <Animated.View style={scaleStyle}>
          <Illustration icon={icon} tone={tone} badges={badges} />
        </Animated.View>
      }
    />
  );
}
