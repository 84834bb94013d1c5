import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ChipGroup } from '../../../components/buttons/ChipGroup';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SectionHeader } from '../../../components/layout/SectionHeader';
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
  sanctions: { icon: 'ban-outline' },
  bank_deposits: { icon: 'business-outline' },
  // Its cases stay open for months, and need no decision meanwhile.
  frozen_assets: { icon: 'lock-closed-outline', isLongTerm: true },
  chargebacks: { icon: 'arrow-undo-outline' },
  monitoring: { icon: 'pulse-outline' },
  suspicious_matters: { icon: 'alert-circle-outline' },
};

const APPEARANCES = {
  longTerm: {
    className: 'bg-surface',
    tone: 'neutral',
    color: 'text',
    captionColor: 'textSecondary',
  },
  waiting: { className: 'bg-surface', tone: 'warning', color: 'text', captionColor: 'warning' },
  oldest: {
    className: 'bg-primary',
    tone: 'positive',
    color: 'onPrimary',
    captionColor: 'onPrimary',
  },
};

const SKELETON_TILE_COUNT = 4;

const isLongTerm = ({ name }) => Boolean(QUEUES[name]?.isLongTerm);

const compareUrgency = (first, second) =>
  isLongTerm(first) - isLongTerm(second) || second.oldestAgeSeconds - first.oldestAgeSeconds;

function getAppearance(queue, index) {
  if (isLongTerm(queue)) return APPEARANCES.longTerm;
  return index === 0 ? APPEARANCES.oldest : APPEARANCES.waiting;
}

/** Lays out `children` in two columns, or in one with large text. */
function TileGrid({ children }) {
  const width = useIsLargeText() ? '100%' : '50%';

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.toArray(children).map((tile) => (
        <View key={tile.key} className="grow p-1.5" style={{ width }}>
          {tile}
        </View>
      ))}
    </View>
  );
}

function QueueTile({ queue: { name, count, oldestAgeSeconds }, appearance, onPress }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const { className, tone, color, captionColor } = appearance;
  const title = t(`operator.queues.${name}`);
  const caption = t('operator.queues.oldest', {
    duration: formatDuration(oldestAgeSeconds).replace(' ', '\u00A0'),
  });

  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${count}, ${caption}`}
      onPress={onPress}
      className={clsx('grow gap-0.5 rounded-card p-4 active:opacity-70', className)}
    >
      <View className="mb-2 flex-row flex-wrap items-center justify-between">
        <IconCircle icon={QUEUES[name]?.icon ?? 'folder-open-outline'} tone={tone} />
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

/**
 * Gives each queue that has cases a tile, starting with the one whose case is oldest.
 *
 * @param {{ queues: import('../../../services/operatorApi').Queue[] }} props
 */
export function Queues({ queues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waitingQueues = queues.filter(({ count }) => count > 0).sort(compareUrgency);
  const emptyQueueOptions = queues
    .filter(({ count }) => count === 0)
    .map(({ name }) => ({ value: name, label: t(`operator.queues.${name}`) }));

  function openQueue(name) {
    const routeName = QUEUES[name]?.routeName;
    if (routeName) navigation.navigate(routeName);
    else navigation.navigate('OperatorCaseQueue', { queue: name });
  }

  return (
    <>
      <SectionHeader title={t('operator.queues.title')} />
      {waitingQueues.length > 0 ? (
        <TileGrid>
          {waitingQueues.map((queue, index) => (
            <QueueTile
              key={queue.name}
              queue={queue}
              appearance={getAppearance(queue, index)}
              onPress={() => openQueue(queue.name)}
            />
          ))}
        </TileGrid>
      ) : (
        <Card padding="listRows">
          <EmptyState
            isCompact
            illustration="done"
            title={t('operator.queues.done.title')}
            message={t('operator.queues.done.message')}
          />
        </Card>
      )}
      {emptyQueueOptions.length > 0 ? (
        <>
          <SectionHeader title={t('operator.queues.empty')} />
          <ChipGroup isScrollable options={emptyQueueOptions} onSelect={openQueue} />
        </>
      ) : null}
    </>
  );
}

export function QueuesSkeleton() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('operator.queues.title')} />
      <TileGrid>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Card key={index} className="gap-2.5">
            <Skeleton className="h-10 w-10 rounded-full" />
            <Skeleton className="h-3.5 w-3/4 rounded-full" />
            <Skeleton className="h-3 w-1/2 rounded-full" />
          </Card>
        ))}
      </TileGrid>
    </>
  );
}
