import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { OptionRow } from '../../components/rows/OptionRow';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 160 };

function SwitchIndicator({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));

  return (
    <View
      className={clsx('w-[50px] items-start rounded-full p-1', isOn ? 'bg-primary' : 'bg-border')}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={clsx(
            'h-[22px] w-[22px] rounded-full',
            isOn ? 'bg-onPrimary' : 'bg-textSecondary',
          )}
        />
      </Animated.View>
    </View>
  );
}

/**
 * A row that is a switch. Unlike the native Switch, which moves on touch, it moves only once `isOn`
 * changes, so `onChange` can first show a system prompt.
 */
export function SwitchRow({ isOn, title, onChange, ...rowProps }) {
  return (
    <OptionRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      title={title}
      hasChevron={false}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
