import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../layout/Card';
import { Icon } from '../graphics/Icon';
import { Transition, TRANSITION_DURATION_MS } from '../graphics/Transition';
import { Text } from '../text/Text';

const MARKERS = {
  completed: { className: 'bg-primary', icon: 'checkmark', iconColor: 'onPrimary' },
  current: { className: 'border-[7px] border-primary' },
  upcoming: { className: 'border-2 border-border' },
  stopped: { className: 'bg-surfaceMuted', icon: 'remove', iconColor: 'text' },
  failed: { className: 'bg-negativeBackground', icon: 'close', iconColor: 'negative' },
};

const MARKER_START = { opacity: 0 };
const CONNECTOR_START = { scaleY: 0 };
const CONNECTOR_STYLE = { flex: 1, transformOrigin: 'top' };

/** The line to the next step. Those of completed steps fill one after another. */
function Connector({ index, isCompleted }) {
  return (
    <View className="w-0.5 flex-1 bg-border">
      {isCompleted ? (
        <Transition
          from={CONNECTOR_START}
          delayMs={index * TRANSITION_DURATION_MS}
          style={CONNECTOR_STYLE}
        >
          <View className="flex-1 bg-primary" />
        </Transition>
      ) : null}
    </View>
  );
}

function TimelineStep({ step: { title, caption, state = 'current' }, index, isLast }) {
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
        <Transition isSkippedOnMount from={MARKER_START} trigger={state}>
          <View
            className={clsx(
              'h-[26px] w-[26px] items-center justify-center rounded-full',
              marker.className,
            )}
          >
            {marker.icon ? <Icon name={marker.icon} size={16} color={marker.iconColor} /> : null}
          </View>
        </Transition>
        {isLast ? null : <Connector index={index} isCompleted={state === 'completed'} />}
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

/** A card of `steps`, each `{ title, caption, state }`. `state` is a key of MARKERS. */
export function Timeline({ steps }) {
  return (
    <Card role="list">
      {steps.map((step, index) => (
        <TimelineStep key={index} step={step} index={index} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}
