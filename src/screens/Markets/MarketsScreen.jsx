import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/layout/Card';
import { LinkCard } from '../../components/layout/LinkCard';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { ListSkeleton, Skeleton } from '../../components/feedback/Skeleton';
import { ASSET_CODES } from '../../constants/currencies';
import { usePortfolioSubscription } from '../../services/holdingsApi';
import { AssetRow } from './AssetRow';
import { OpenOrdersCard } from './OpenOrdersCard';
import { PriceBanner } from '../../components/trading/PriceBanner';
import { TaxReportLink } from '../../components/trading/TaxReportLink';
import { PortfolioCard } from './PortfolioCard';
import { useMarketPolling, usePolledSubscription } from './useMarketPolling';

function MarketsSkeleton() {
  return (
    <>
      <Skeleton className="h-72 rounded-card" />
      <ListSkeleton rowCount={ASSET_CODES.length} />
    </>
  );
}

export function MarketsScreen({ navigation }) {
  const { t } = useTranslation();
  const [range, setRange] = useState('1D');
  const portfolioQuery = usePolledSubscription(usePortfolioSubscription, range);
  const marketQuery = useMarketPolling(portfolioQuery);

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Markets')}
      headerAction={
        <>
          <IconButton
            icon="notifications-outline"
            label={t('alerts.form.price.title')}
            onPress={() => navigation.navigate('PriceAlert')}
          />
          <IconButton
            icon="list"
            label={t('orders.title')}
            onPress={() => navigation.navigate('Orders')}
          />
        </>
      }
      banner={<PriceBanner assets={ASSET_CODES} />}
      refreshQuery={marketQuery}
    >
      <QueryState query={marketQuery} skeleton={<MarketsSkeleton />}>
        {() => (
          <>
            <PortfolioCard
              range={range}
              onRangeChange={setRange}
              onRetry={portfolioQuery.refetch}
            />
            <OpenOrdersCard />
            <Card padding="listRows">
              {ASSET_CODES.map((asset) => (
                <AssetRow key={asset} asset={asset} />
              ))}
            </Card>
            <LinkCard
              icon="briefcase-outline"
              title={t('markets.otc.title')}
              subtitle={t('markets.otc.subtitle')}
              onPress={() => navigation.navigate('OtcRequests')}
            />
            <TaxReportLink />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
