import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

/** A queue without a `routeName` opens the list of its cases. */
const QUEUES = {
  kyc: { icon: 'id-card-outline', routeName: 'OperatorKycQueue' },
  flagged_transfers: { icon: 'flag-outline', routeName: 'OperatorFlaggedTransfers' },
  stuck_transfers: { icon: 'hourglass-outline' },
  otc: { icon: 'briefcase-outline', routeName: 'OperatorOtcQueue' },
  support: { icon: 'chatbubbles-outline' },
  complaints: { icon: 'megaphone-outline' },
  sanctions: { icon: 'shield-outline' },
  bank_deposits: { icon: 'business-outline' },
  // Its cases stay open for months, and need no decision meanwhile.
  frozen_assets: { icon: 'lock-closed-outline', isLongTerm: true },
  chargebacks: { icon: 'arrow-undo-outline' },
  monitoring: { icon: 'pulse-outline' },
  suspicious_matters: { icon: 'alert-circle-outline' },
};

const APPEARANCES = {
  empty: { className: 'bg-surface', tone: 'neutral', color: 'text', captionColor: 'textSecondary' },
  waiting: { className: 'bg-surface', tone: 'warning', color: 'text', captionColor: 'warning' },
  oldest: {
    className: 'bg-primary',
    tone: 'positive',
    color: 'onPrimary',
    captionColor: 'onPrimary',
  },
};

/** Lays out `renderTile(queueName)` for each of `names`: in two columns, or in one with large text. */
function QueueGrid({ names, renderTile }) {
  const width = useIsLargeText() ? '100%' : '50%';

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {names.map((name) => (
        <View key={name} className="p-1.5" style={{ width }}>
          {renderTile(name)}
        </View>
      ))}
    </View>
  );
}

function QueueTile({ queue: { name, count, oldestAgeSeconds }, appearance }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatNumber } = useFormatters();
  const { icon = 'folder-open-outline', routeName } = QUEUES[name] ?? {};
  const route = routeName ? [routeName] : ['OperatorCaseQueue', { queue: name }];
  const { className, tone, color, captionColor } = appearance;

  const title = t(`operator.queues.${name}`);
  const caption =
    count === 0
      ? t('operator.queues.empty')
      : t('operator.queues.oldest', {
          duration: formatDuration(oldestAgeSeconds).replace(' ', '\u00A0'),
        });

  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${count}, ${caption}`}
      onPress={() => navigation.navigate(...route)}
      className={clsx('grow gap-0.5 rounded-card p-4 active:opacity-70', className)}
    >
      <View className="mb-2 flex-row flex-wrap items-center justify-between">
        <IconCircle icon={icon} tone={tone} size={40} />
        <Text variant="title" color={color} isNumeric>
          {formatNumber(count)}
        </Text>
      </View>
      <Text variant="row" color={color}>
        {title}
      </Text>
      <Text variant="caption" color={captionColor}>
        {caption}
      </Text>
    </Pressable>
  );
}

const isWaiting = ({ name, count }) => count > 0 && !QUEUES[name]?.isLongTerm;

/** Highlights the queue with the oldest item, which is where an operator starts. */
function getAppearance(queue, queues) {
  if (!isWaiting(queue)) return APPEARANCES.empty;
  const hasOlderQueue = queues
    .filter(isWaiting)
    .some((other) => other.oldestAgeSeconds > queue.oldestAgeSeconds);
  return hasOlderQueue ? APPEARANCES.waiting : APPEARANCES.oldest;
}

/** @param {{ queues: import('../../../services/operatorApi').Queue[] }} props */
export function QueueTiles({ queues }) {
  function renderTile(queueName) {
    const queue = queues.find(({ name }) => name === queueName);
    return <QueueTile queue={queue} appearance={getAppearance(queue, queues)} />;
  }

  return <QueueGrid names={queues.map(({ name }) => name)} renderTile={renderTile} />;
}

export function QueueTilesSkeleton() {
  return (
    <QueueGrid
      names={Object.keys(QUEUES)}
      renderTile={() => (
        <Card className="gap-2.5">
          <Skeleton className="h-10 w-10 rounded-full" />
          <Skeleton className="h-3.5 w-3/4 rounded-full" />
          <Skeleton className="h-3 w-1/2 rounded-full" />
        </Card>
      )}
    />
  );
}
