import Big from 'big.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AmountInput } from '../../components/AmountInput';
import { AssetIcon } from '../../components/AssetIcon';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DecisionSheet } from '../../components/DecisionSheet';
import { DetailHeader } from '../../components/DetailHeader';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FooterHint } from '../../components/FooterHint';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { selectIsOnline } from '../../features/networkSlice';
import { useAmountField } from '../../hooks/useAmountField';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice, usePricePolling } from '../../hooks/usePrices';
import { useSetPlatformPriceMutation } from '../../services/pricesApi';
import { calculateChange } from './priceChange';

const PRICE_DECIMALS = 4;
const LARGE_CHANGE_PCT = 10;

export function OperatorEptPriceScreen() {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useFormatters();
  const isOnline = useSelector(selectIsOnline);
  const pricesQuery = usePricePolling();
  const price = usePrice('EPT');
  const [setPlatformPrice] = useSetPlatformPriceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, reset } = useForm({ defaultValues: { aud: '' } });
  const amount = useAmountField({
    control,
    name: 'aud',
    currency: 'AUD',
    decimals: PRICE_DECIMALS,
  });

  const newPrice = new Big(amount.value ?? 0);
  const changePct = price && newPrice.gt(0) ? calculateChange(price.aud, newPrice).changePct : null;
  const changeMessage =
    changePct &&
    t('markets.eptPrice.change', { change: formatPercent(changePct, { isSigned: true }) });
  const isLargeChange = changePct?.abs().gte(LARGE_CHANGE_PCT);
  const missingPriceReason = newPrice.gt(0) ? null : t('markets.eptPrice.required');
  const disabledReason = isOnline ? missingPriceReason : t('common.offline');

  function showPublishedPrice() {
    reset();
    pricesQuery.refetch();
  }

  const footer = (
    <>
      <FooterHint message={disabledReason} />
      <Button
        label={t('markets.eptPrice.review')}
        isDisabled={Boolean(disabledReason)}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen title={t('markets.eptPrice.title')} footer={pricesQuery.currentData ? footer : null}>
      <QueryState query={pricesQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <DetailHeader
              icon={<AssetIcon asset="EPT" size={64} />}
              amount={price ? formatPrice(price.aud) : t('markets.noPrice.title')}
              caption={t(price ? 'markets.eptPrice.current' : 'markets.eptPrice.unset')}
            />
            <Card>
              <AmountInput
                amount={amount}
                label={t('markets.eptPrice.label')}
                hint={changeMessage}
              />
            </Card>
            <Text variant="caption" color="textSecondary" className="px-1">
              {t('markets.eptPrice.explanation')}
            </Text>
          </>
        )}
      </QueryState>
      <DecisionSheet
        isVisible={isConfirming}
        textKey="markets.eptPrice.decision"
        textParams={{
          price: formatPrice(newPrice),
          changeMessage,
          context: isLargeChange ? 'large' : undefined,
        }}
        isDestructive={isLargeChange}
        onSubmit={() => setPlatformPrice({ aud: amount.value })}
        onSuccess={showPublishedPrice}
        onClose={() => setIsConfirming(false)}
      />
      <DiscardGuard isDirty={amount.field.value !== ''} />
    </Screen>
  );
}
