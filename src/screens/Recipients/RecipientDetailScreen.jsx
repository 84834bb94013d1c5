import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { Avatar } from '../../components/graphics/Avatar';
import { Card } from '../../components/layout/Card';
import { ListScreen } from '../../components/layout/ListScreen';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { ListRow } from '../../components/rows/ListRow';
import { AmountText } from '../../components/text/AmountText';
import { Text } from '../../components/text/Text';
import { useAccountDescription } from '../../hooks/useAccountDescription';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenQuote } from '../../hooks/useOpenQuote';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { combineQueries } from '../../utils/combineQueries';
import { getFirstName } from '../../utils/names';
import {
  useGetRecipientQuery,
  useGetRecipientTotalQuery,
  useListRecipientTransfersInfiniteQuery,
} from '../../services/recipientsApi';

const POLLING_INTERVAL_MS = 10_000;
const STATUS_COLORS = { created: 'warning', processing: 'warning', flagged: 'warning' };

function TransferRow({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndMonth } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const { id: transferId, status, sendAud, receiveAmount, payoutCurrency, createdAt } = transfer;
  const isUnpaid = ['failed', 'refunded'].includes(status);

  return (
    <ListRow
      title={formatDayAndMonth(createdAt)}
      subtitle={t(`common.statuses.${transfer.isCancelled ? 'cancelled' : status}`)}
      subtitleColor={STATUS_COLORS[status]}
      value={formatBalance(sendAud, 'AUD')}
      valueColor={isUnpaid ? 'textSecondary' : 'text'}
      valueCaption={isUnpaid ? null : formatBalance(receiveAmount, payoutCurrency)}
      onPress={() => navigation.navigate('TransferDetail', { transferId })}
    />
  );
}

const renderTransfer = (transfer) => <TransferRow transfer={transfer} />;
const getYear = ({ createdAt }) => String(new Date(createdAt).getFullYear());

/** A recipient abroad can be paid without a town and purpose, so this asks and does not block. */
function MissingDetailsNotice({ recipient: { id: recipientId, countryCode, town, purpose } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (countryCode === 'AU' || (town && purpose)) return null;

  return (
    <Notice
      icon="location-outline"
      message={t('recipients.detail.missingDetails')}
      onPress={() => navigation.navigate('RecipientForm', { recipientId })}
    />
  );
}

function RecipientSummary({ recipient, total: { year, sentAud, transferCount } }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();
  const accountDescription = useAccountDescription(recipient);
  const { name, countryCode } = recipient;

  return (
    <>
      <View className="items-center gap-1 pb-1.5">
        <Avatar variant="surface" name={name} countryCode={countryCode} size={64} />
        <Text role="heading" variant="heading" className="mt-1 text-center">
          {name}
        </Text>
        <Text color="textSecondary" className="text-center">
          {accountDescription}
        </Text>
      </View>
      <MissingDetailsNotice recipient={recipient} />
      <Card className="gap-0.5">
        <Text variant="caption" color="textSecondary">
          {t('recipients.detail.total', { year })}
        </Text>
        <AmountText isFractionMuted text={formatBalance(sentAud, 'AUD')} />
        <Text variant="caption" color="textSecondary">
          {t('recipients.detail.transferCount', { count: transferCount })}
        </Text>
      </Card>
    </>
  );
}

export function RecipientDetailScreen({ navigation, route }) {
  const { recipientId } = route.params;
  const { t } = useTranslation();
  const openQuote = useOpenQuote();
  const pollingOptions = usePollingOptions(POLLING_INTERVAL_MS);
  const transfersQuery = useListRecipientTransfersInfiniteQuery(recipientId, pollingOptions);
  const summaryQuery = combineQueries({
    recipient: useGetRecipientQuery(recipientId),
    total: useGetRecipientTotalQuery(recipientId, pollingOptions),
  });

  return (
    <QueryScreen
      title={t('recipients.detail.title')}
      query={summaryQuery}
      skeleton={<DetailSkeleton />}
    >
      {({ recipient, total }) => (
        <ListScreen
          isInline
          title={t('recipients.detail.title')}
          headerAction={
            <IconButton
              icon="create-outline"
              label={t('recipients.list.edit', { name: recipient.name })}
              onPress={() => navigation.navigate('RecipientForm', { recipientId })}
            />
          }
          query={transfersQuery}
          renderItem={renderTransfer}
          getGroupTitle={getYear}
          header={<RecipientSummary recipient={recipient} total={total} />}
          emptyState={
            <EmptyState
              isCompact
              illustration="transfer"
              title={t('recipients.detail.emptyTitle')}
              message={t('recipients.detail.emptyMessage', { name: getFirstName(recipient.name) })}
            />
          }
          footer={
            <Button
              label={t('recipients.detail.send')}
              onPress={() => openQuote({ recipientId })}
            />
          }
        />
      )}
    </QueryScreen>
  );
}
