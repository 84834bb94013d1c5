import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Button } from '../../components/buttons/Button';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { SupportButton } from '../../components/buttons/SupportButton';
import { useFormatters } from '../../hooks/useFormatters';
import { describeOtcOrder, getOtcSize } from '../../utils/describeOtcOrder';
import { DeclineButton } from './DeclineButton';
import { describeStatus } from './otcStatus';
import { OtcTerms } from './OtcTerms';
import { OtcTimeline } from './OtcTimeline';
import { QuoteActions } from './QuoteActions';
import { ShortfallNotice } from './ShortfallNotice';
import { UnpricedDetails } from './UnpricedDetails';
import { useLiveOtcRequest } from './useLiveOtcRequest';

function OtcActions({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, tradeId, base, quote, side, fixedLeg } = request;
  const [amount] = getOtcSize(request);

  if (status === 'requested') return <DeclineButton request={request} />;
  if (status === 'quoted') return <QuoteActions request={request} />;
  if (status === 'accepted') {
    return (
      <Button
        label={t('trade.result.view')}
        onPress={() => navigation.navigate('TradeDetail', { tradeId })}
      />
    );
  }
  return (
    <Button
      label={t('otc.detail.requestAgain')}
      onPress={() =>
        navigation.replace('OtcForm', { base, quote, side, [`${fixedLeg}Amount`]: amount })
      }
    />
  );
}

export function OtcDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const query = useLiveOtcRequest(route.params.otcRequestId);
  const request = query.currentData;

  return (
    <Screen
      title={t('otc.form.title')}
      headerAction={<SupportButton />}
      refreshQuery={query}
      footer={request ? <OtcActions request={request} /> : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {({ base, status }) => (
          <>
            <DetailHeader
              icon={<AssetIcon asset={base} size={64} />}
              amount={formatAmount(...getOtcSize(request))}
              caption={describeOtcOrder(t, request)}
              badge={<StatusBadge {...describeStatus(t, request)} />}
            />
            {status === 'quoted' ? <ShortfallNotice request={request} /> : null}
            {status === 'quoted' || status === 'accepted' ? <OtcTerms request={request} /> : null}
            <OtcTimeline request={request} />
            {status === 'requested' ? <UnpricedDetails request={request} /> : null}
            {status === 'declined' || status === 'expired' ? (
              <Notice tone="neutral" message={t('otc.detail.noTrade')} />
            ) : null}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
