import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/AssetIcon';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { ASSETS } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';
import { useListOtcRequestsInfiniteQuery } from '../../services/otcApi';
import { describeStatus, isRequestOpen } from './otcStatus';

function RequestRow({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAud, formatShortTimestamp } = useFormatters();
  const { id, base, side, amount, createdAt } = request;
  const status = describeStatus(t, request);

  return (
    <ListRow
      leading={<AssetIcon asset={base} />}
      title={t(`otc.order.${side}`, { assetName: ASSETS[base].name })}
      subtitle={status.label}
      subtitleColor={isRequestOpen(request) ? status.tone : 'textSecondary'}
      value={formatAud(amount)}
      valueCaption={formatShortTimestamp(createdAt)}
      onPress={() => navigation.navigate('OtcDetail', { otcRequestId: id })}
    />
  );
}

const renderRequest = (request) => <RequestRow request={request} />;

export function OtcRequestsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('otc.title')}
      query={useListOtcRequestsInfiniteQuery()}
      renderItem={renderRequest}
      emptyState={
        <EmptyState
          icon="briefcase"
          badges={['BTC', 'ETH', 'USDT']}
          title={t('otc.empty.title')}
          message={t('otc.empty.message')}
        />
      }
      footer={<Button label={t('otc.newRequest')} onPress={() => navigation.navigate('OtcForm')} />}
    />
  );
}
