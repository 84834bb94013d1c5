import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/rows/ListRow';
import { ListScreen } from '../../components/layout/ListScreen';
import { SupportButton } from '../../components/buttons/SupportButton';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useFormatters } from '../../hooks/useFormatters';
import { useListOtcRequestsInfiniteQuery, useOtcRequestsState } from '../../services/otcApi';
import { describeOtcOrder, getOtcSize } from '../../utils/describeOtcOrder';
import { describeStatus, isRequestOpen } from './otcStatus';

const POLLING_INTERVAL_MS = 5000;

/** Polls while a request is open. */
function useLiveRequests() {
  const queryState = useOtcRequestsState();
  const hasOpenRequest = queryState.currentData?.pages[0].items.some(isRequestOpen);
  const options = usePollingOptions(POLLING_INTERVAL_MS, { isEnabled: Boolean(hasOpenRequest) });
  return useListOtcRequestsInfiniteQuery(undefined, options);
}

function RequestRow({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatShortTimestamp } = useFormatters();
  const { id, base, createdAt } = request;
  const status = describeStatus(t, request);

  return (
    <ListRow
      leading={<AssetIcon asset={base} />}
      title={describeOtcOrder(t, request)}
      subtitle={status.label}
      subtitleColor={isRequestOpen(request) ? status.tone : 'textSecondary'}
      value={formatAmount(...getOtcSize(request), { isAbbreviated: true })}
      valueCaption={formatShortTimestamp(createdAt)}
      onPress={() => navigation.navigate('OtcDetail', { otcRequestId: id })}
    />
  );
}

const renderRequest = (request) => <RequestRow request={request} />;

export function OtcRequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const requestsQuery = useLiveRequests();

  return (
    <ListScreen
      title={t('otc.title')}
      headerAction={<SupportButton />}
      query={requestsQuery}
      renderItem={renderRequest}
      emptyState={
        <EmptyState
          illustration="market"
          title={t('otc.empty.title')}
          message={t('otc.empty.message')}
        />
      }
      footer={<Button label={t('otc.newRequest')} onPress={() => navigation.navigate('OtcForm')} />}
    />
  );
}
