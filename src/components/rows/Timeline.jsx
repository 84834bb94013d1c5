import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../layout/Card';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

const MARKERS = {
  completed: { className: 'bg-primary', icon: 'checkmark', iconColor: 'onPrimary' },
  current: { className: 'border-[7px] border-primary' },
  upcoming: { className: 'border-2 border-border' },
  failed: { className: 'bg-negativeBackground', icon: 'close', iconColor: 'negative' },
};

function TimelineStep({ step: { title, caption, state = 'current' }, isLast }) {
  const { t } = useTranslation();
  const marker = MARKERS[state];

  return (
    <View
      accessible
      role="listitem"
      aria-label={[title, caption, t(`common.timeline.${state}`)].filter(Boolean).join(', ')}
      className="flex-row gap-3.5"
    >
      <View className="items-center">
        <View
          className={clsx(
            'h-[26px] w-[26px] items-center justify-center rounded-full',
            marker.className,
          )}
        >
          {marker.icon ? <Icon name={marker.icon} size={16} color={marker.iconColor} /> : null}
        </View>
        {isLast ? null : (
          <View
            className={clsx('w-0.5 flex-1', state === 'completed' ? 'bg-primary' : 'bg-border')}
          />
        )}
      </View>
      <View className={clsx('flex-1 gap-0.5 pt-0.5', !isLast && 'pb-3.5')}>
        <Text variant="row" color={state === 'upcoming' ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** A card of `steps`: `{ title, caption, state: 'completed' | 'current' | 'upcoming' | 'failed' }`. */
export function Timeline({ steps }) {
  return (
    <Card role="list">
      {steps.map((step, index) => (
        <TimelineStep key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}
