import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { TONES } from '../tones';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  positive: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  negative: 'alert-circle-outline',
};

/**
 * A tinted message. Renders nothing without a `message`; with `onPress` it is a button. A risk or a
 * condition is a `warning`, a plain fact `neutral`, and only good news or a protection `positive`.
 */
export function Notice({ tone = 'warning', icon = DEFAULT_ICONS[tone], title, message, onPress }) {
  const isAlert = tone === 'negative' && !onPress;
  useAnnouncement(isAlert ? message : null);
  if (!message) return null;
  const { className, color } = TONES[tone];

  const content = (
    <View
      className={clsx('min-h-11 flex-row items-center gap-2.5 rounded-2xl px-4 py-3', className)}
    >
      <View className="self-start">
        <Icon name={icon} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="row" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" weight={title ? 'normal' : 'medium'} color={color}>
          {message}
        </Text>
      </View>
      {onPress ? <Icon name="chevron-forward" size={18} color={color} /> : null}
    </View>
  );

  if (onPress) {
    return (
      <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
        {content}
      </Pressable>
    );
  }
  return (
    <View accessible role={isAlert ? 'alert' : 'status'} aria-live={isAlert ? undefined : 'polite'}>
      {content}
    </View>
  );
}
