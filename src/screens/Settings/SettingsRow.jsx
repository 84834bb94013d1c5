import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { IconCircle } from '../../components/graphics/IconCircle';
import { ListRow } from '../../components/rows/ListRow';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 160 };

/** A ListRow with an icon. It has a chevron unless `hasChevron` is false. */
export function SettingsRow({ icon, tone, ...rowProps }) {
  return <ListRow hasChevron leading={<IconCircle icon={icon} tone={tone} />} {...rowProps} />;
}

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
    <SettingsRow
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
