import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FooterHint } from '../../components/forms/FooterHint';
import { QueryState } from '../../components/feedback/QueryState';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { DetailRow } from '../../components/rows/DetailRow';
import { Text } from '../../components/text/Text';
import { Screen } from '../../components/layout/Screen';
import { DetailRowsSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { getAssetName, isKnownAsset } from '../../constants/currencies';
import { selectPrice } from '../../features/priceCacheSlice';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice, useTradingDisabledReason } from '../../hooks/usePrices';
import { convertBpsToPercent } from '../../utils/basisPoints';
import { DayRange } from './DayRange';
import { OpenOrdersCard } from './OpenOrdersCard';
import { PositionCard } from './PositionCard';
import { PriceBanner } from '../../components/trading/PriceBanner';
import { PriceHistory } from './PriceHistory';
import { RecentTrades } from './RecentTrades';
import { useHolding } from './useHolding';
import { useMarketPolling } from './useMarketPolling';

/** Returns the reason that the wallet has none of `asset` to sell, or null. */
function useSaleDisabledReason(asset) {
  const { t } = useTranslation();
  const { holding, isLoaded } = useHolding(asset);
  if (!isLoaded || Number(holding?.walletAmount) > 0) return null;

  if (!holding) return t('markets.nothingToSell.none', { asset });
  return t(`markets.nothingToSell.${Number(holding.vaultAmount) > 0 ? 'vault' : 'orders'}`, {
    asset,
  });
}

function TradeButtons({ asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useTradingDisabledReason([asset]);
  const saleDisabledReason = useSaleDisabledReason(asset);

  const getButtonProps = (side) => ({
    label: t(`trade.sides.${side}`),
    isDisabled: Boolean(disabledReason || (side === 'sell' && saleDisabledReason)),
    onPress: () => navigation.navigate('TradeTicket', { asset, side }),
  });

  return (
    <>
      <FooterHint message={disabledReason ?? saleDisabledReason} />
      <ButtonRow>
        <Button variant="secondary" {...getButtonProps('sell')} />
        <Button {...getButtonProps('buy')} />
      </ButtonRow>
    </>
  );
}

function AboutAsset({ asset }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { spreadBps } = usePrice(asset);
  return (
    <>
      <SectionHeader title={t('markets.about.title', { assetName: getAssetName(asset) })} />
      <Card padding="detailRows">
        <Text className="py-2">{t(`markets.about.${asset}`)}</Text>
        <Divider className="my-1.5" />
        <DetailRow
          label={t('trade.spread')}
          value={formatPercent(convertBpsToPercent(spreadBps))}
        />
      </Card>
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
  const isKnown = isKnownAsset(asset);
  const hasPrice = useSelector((state) => isKnown && Boolean(selectPrice(state, asset)));

  return (
    <Screen
      title={isKnown ? getAssetName(asset) : t('common.tabs.Markets')}
      headerAction={
        isKnown ? (
          <IconButton
            icon="notifications-outline"
            label={t('alerts.form.price.title')}
            onPress={() => navigation.navigate('PriceAlert', { asset })}
          />
        ) : null
      }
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
              <OpenOrdersCard asset={asset} />
              <DayRange asset={asset} />
              <RecentTrades asset={asset} />
              <AboutAsset asset={asset} />
            </>
          ) : (
            <EmptyState
              illustration="market"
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
