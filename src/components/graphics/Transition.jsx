import { useLayoutEffect, useRef } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

export const TRANSITION_DURATION_MS = 220;

/**
 * Animates its children from the style values in `from` when it mounts, and whenever `trigger`
 * changes. With Reduce Motion, it shows the end state from the first frame.
 *
 * @param {{ opacity?: number, translateY?: number, scaleY?: number }} props.from
 */
export function Transition({ from, trigger, isSkippedOnMount, delayMs = 0, style, children }) {
  const { opacity = 1, translateY = 0, scaleY = 1 } = from;
  const isMotionReduced = useReducedMotion();
  const remainingFraction = useSharedValue(isSkippedOnMount || isMotionReduced ? 0 : 1);
  const previousTrigger = useRef(trigger);

  useLayoutEffect(() => {
    if (isMotionReduced) return;
    if (previousTrigger.current !== trigger) remainingFraction.set(1);
    previousTrigger.current = trigger;
    const timing = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.quad) };
    remainingFraction.set(withDelay(delayMs, withTiming(0, timing)));
  }, [delayMs, isMotionReduced, remainingFraction, trigger]);

  const animatedStyle = useAnimatedStyle(() => {
    const fraction = remainingFraction.get();
    return {
      opacity: 1 - (1 - opacity) * fraction,
      transform: [{ translateY: translateY * fraction }, { scaleY: 1 - (1 - scaleY) * fraction }],
    };
  });

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
