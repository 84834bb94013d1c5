import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FooterHint } from '../../components/forms/FooterHint';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { DetailRowsSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { ASSET_CODES, ASSETS } from '../../constants/currencies';
import { selectPrice } from '../../features/priceCacheSlice';
import { useTradingDisabledReason } from '../../hooks/usePrices';
import { PositionCard } from './PositionCard';
import { PriceBanner } from '../../components/trading/PriceBanner';
import { PriceHistory } from './PriceHistory';
import { RecentTrades } from './RecentTrades';
import { useMarketPolling } from './useMarketPolling';

function TradeButtons({ asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useTradingDisabledReason([asset]);

  const getButtonProps = (side) => ({
    label: t(`trade.sides.${side}`),
    isDisabled: Boolean(disabledReason),
    onPress: () => navigation.navigate('TradeTicket', { asset, side }),
  });

  return (
    <>
      <FooterHint message={disabledReason} />
      <ButtonRow>
        <Button variant="secondary" {...getButtonProps('sell')} />
        <Button {...getButtonProps('buy')} />
      </ButtonRow>
    </>
  );
}

function AssetDetailSkeleton() {
  return (
    <>
      <Skeleton className="h-5 w-28 rounded-full" />
      <Skeleton className="h-9 w-56 rounded-full" />
      <Skeleton className="h-4 w-44 rounded-full" />
      <Skeleton className="h-[216px] rounded-card" />
      <Skeleton className="h-12 rounded-full" />
      <DetailRowsSkeleton rowCount={3} />
    </>
  );
}

export function AssetDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { asset } = route.params;
  const marketQuery = useMarketPolling();
  const isKnownAsset = ASSET_CODES.includes(asset);
  const hasPrice = useSelector((state) => isKnownAsset && Boolean(selectPrice(state, asset)));

  return (
    <Screen
      title={isKnownAsset ? ASSETS[asset].name : t('common.tabs.Markets')}
      banner={<PriceBanner assets={[asset]} />}
      footer={hasPrice ? <TradeButtons asset={asset} /> : null}
      refreshQuery={marketQuery}
    >
      <QueryState query={marketQuery} skeleton={<AssetDetailSkeleton />}>
        {() =>
          hasPrice ? (
            <>
              <PriceHistory asset={asset} />
              <PositionCard asset={asset} />
              <RecentTrades asset={asset} />
            </>
          ) : (
            <EmptyState
              icon="stats-chart"
              title={t('markets.noPrice.title')}
              message={t('markets.noPrice.message')}
            >
              <Button
                isCompact
                label={t('markets.noPrice.action')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Markets' })}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
