import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

const QUEUES = {
  kyc: { icon: 'id-card-outline', routeName: 'OperatorKycQueue' },
  flagged_transfers: { icon: 'flag-outline', routeName: 'OperatorFlaggedTransfers' },
  stuck_transfers: { icon: 'hourglass-outline', routeName: 'OperatorStuckTransfers' },
  otc: { icon: 'swap-horizontal-outline', routeName: 'OperatorOtcQueue' },
};

const MAXIMUM_TWO_COLUMN_FONT_SCALE = 1.3;

/** Lays out `renderTile(queueName)` for each queue: in two columns, or in one with large text. */
function QueueGrid({ renderTile }) {
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAXIMUM_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Object.keys(QUEUES).map((name) => (
        <View key={name} className="p-1.5" style={{ width }}>
          {renderTile(name)}
        </View>
      ))}
    </View>
  );
}

function QueueTile({ queue: { name, count, oldestAgeSeconds } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatNumber } = useFormatters();
  const { icon, routeName } = QUEUES[name];

  const isEmpty = count === 0;
  const title = t(`operator.queues.${name}`);
  const caption = isEmpty
    ? t('operator.queues.empty')
    : t('operator.queues.oldest', { duration: formatDuration(oldestAgeSeconds) });

  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${count}, ${caption}`}
      onPress={() => navigation.navigate(routeName)}
      className="grow gap-0.5 rounded-card bg-surface p-4 active:opacity-70"
    >
      <View className="mb-2 flex-row flex-wrap items-center justify-between">
        <IconCircle icon={icon} tone={isEmpty ? 'positive' : 'warning'} size={40} />
        <Text variant="title" color={isEmpty ? 'textSecondary' : 'text'} isNumeric>
          {formatNumber(count)}
        </Text>
      </View>
      <Text variant="row">{title}</Text>
      <Text variant="caption" color={isEmpty ? 'textSecondary' : 'warning'}>
        {caption}
      </Text>
    </Pressable>
  );
}

/** @param {{ queues: import('../../services/operatorApi').Queue[] }} props */
export function QueueTiles({ queues }) {
  const findQueue = (name) => queues.find((queue) => queue.name === name);
  return <QueueGrid renderTile={(name) => <QueueTile queue={findQueue(name)} />} />;
}

export function QueueTilesSkeleton() {
  return (
    <QueueGrid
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
