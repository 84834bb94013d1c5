import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../../components/graphics/AssetIcon';
import { ListRow } from '../../../components/rows/ListRow';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListOtcQueueInfiniteQuery } from '../../../services/otcApi';
import { describeOtcOrder, getOtcSize } from '../../../utils/describeOtcOrder';
import { getCustomerName } from '../getCustomerName';
import { POLLING_INTERVAL_MS } from '../polling';
import { QueueScreen } from '../QueueScreen';

function QueueRow({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDuration, formatPrice } = useFormatters();
  const { base, quote, customer, quotedPrice, ageSeconds } = request;
  const status = quotedPrice
    ? t('otc.desk.quotedAt', { price: formatPrice(quotedPrice, quote) })
    : formatDuration(ageSeconds);

  return (
    <ListRow
      leading={<AssetIcon asset={base} />}
      title={getCustomerName(customer)}
      subtitle={describeOtcOrder(t, request)}
      value={formatAmount(...getOtcSize(request))}
      valueCaption={status}
      valueCaptionColor={quotedPrice ? 'positive' : 'warning'}
      onPress={quotedPrice ? undefined : () => navigation.navigate('OperatorOtcQuote', { request })}
    />
  );
}

const renderRequest = (request) => <QueueRow request={request} />;

export function OtcQueueScreen() {
  const pollingOptions = usePollingOptions(POLLING_INTERVAL_MS);
  const queueQuery = useListOtcQueueInfiniteQuery(undefined, pollingOptions);

  return (
    <QueueScreen
      name="otc"
      query={queueQuery}
      renderItem={renderRequest}
      emptyKey="otc.desk.empty"
    />
  );
}
