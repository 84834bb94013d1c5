import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TONES } from '../tones';

export function IconCircle({ icon = 'ellipsis-horizontal', tone = 'neutral', size = 40 }) {
  const { className, color } = TONES[tone];
  return (
    <View
      className={clsx('items-center justify-center rounded-full', className)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}
