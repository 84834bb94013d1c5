import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { TONES } from '../tones';

const ICONS = {
  neutral: 'remove-circle',
  positive: 'checkmark-circle',
  warning: 'time',
  negative: 'close-circle',
};

export function StatusBadge({ label, tone = 'neutral', icon = ICONS[tone] }) {
  const { className, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 rounded-2xl px-3 py-1.5',
        className,
      )}
    >
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
