import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from '../../components/feedback/Skeleton';
import { CurrencyPill } from '../../components/forms/CurrencyPill';
import { AssetIcon } from '../../components/graphics/AssetIcon';
import { Card } from '../../components/layout/Card';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { ListRow } from '../../components/rows/ListRow';
import { CurrencySheet } from '../../components/sheets/CurrencySheet';
import { PriceBanner } from '../../components/trading/PriceBanner';
import { ASSET_CODES, getAssetName } from '../../constants/currencies';
import { usePrice, usePricePolling } from '../../hooks/usePrices';
import { useGetRatesQuery } from '../../services/estimatesApi';
import { AlertForm } from './AlertForm';

// Senders wait for a better rate, whereas traders watch both ways.
const RATE_PRESETS_PCT = [1, 2, 3, 5];
const PRICE_PRESETS_PCT = [-10, -5, 5, 10];

const FormSkeleton = () => <Skeleton className="h-48 rounded-card" />;

export function RateAlertScreen({ route }) {
  const { t } = useTranslation();
  const { countryCode } = route.params;
  const query = useGetRatesQuery(countryCode);
  const title = t('alerts.form.rate.title');

  return (
    <QueryScreen title={title} query={query} skeleton={<FormSkeleton />}>
      {({ payoutCurrency: currency, rate }) => (
        <AlertForm
          title={title}
          subject={{ countryCode, currency }}
          value={rate}
          label={t('alerts.form.rate.label')}
          presetsPct={RATE_PRESETS_PCT}
          trailing={<CurrencyPill currency={currency} countryCode={countryCode} />}
        />
      )}
    </QueryScreen>
  );
}

/** The optional param `asset` is the first one selected. */
export function PriceAlertScreen({ navigation, route }) {
  const { t } = useTranslation();
  const asset = ASSET_CODES.find((code) => code === route.params?.asset) ?? ASSET_CODES[0];
  const query = usePricePolling();
  const price = usePrice(asset);
  const [isChoosingAsset, setIsChoosingAsset] = useState(false);
  const title = t('alerts.form.price.title');

  return (
    <QueryScreen title={title} query={query} skeleton={<FormSkeleton />}>
      {() => (
        <AlertForm
          key={asset}
          title={title}
          banner={<PriceBanner assets={[asset]} />}
          subject={{ currency: asset }}
          value={price?.aud}
          label={t('alerts.form.price.label', { asset })}
          presetsPct={PRICE_PRESETS_PCT}
        >
          <Card padding="listRows">
            <ListRow
              hasChevron
              leading={<AssetIcon asset={asset} />}
              title={getAssetName(asset)}
              subtitle={t('alerts.form.changeAsset')}
              onPress={() => setIsChoosingAsset(true)}
            />
          </Card>
          <CurrencySheet
            isVisible={isChoosingAsset}
            title={t('trade.asset')}
            currencies={ASSET_CODES}
            value={asset}
            onChange={(code) => navigation.setParams({ asset: code })}
            onClose={() => setIsChoosingAsset(false)}
          />
        </AlertForm>
      )}
    </QueryScreen>
  );
}
