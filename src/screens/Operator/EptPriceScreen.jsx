import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountInput } from '../../components/AmountInput';
import { AssetIcon } from '../../components/AssetIcon';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DecisionSheet } from '../../components/DecisionSheet';
import { DetailHeader } from '../../components/DetailHeader';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FooterHint } from '../../components/FooterHint';
import { Footnote } from '../../components/Footnote';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { usePricePolling } from '../../hooks/usePrices';
import { useSetPlatformPriceMutation } from '../../services/pricesApi';
import { useDecisionDisabledReason } from './useDecisionDisabledReason';
import { usePriceField } from './usePriceField';

const LARGE_CHANGE_PCT = 10;

export function EptPriceScreen() {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useFormatters();
  const pricesQuery = usePricePolling();
  const { price, hasPrice, referencePrice, deviationPct } = usePriceField('EPT');
  const [setPlatformPrice] = useSetPlatformPriceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const disabledReason =
    useDecisionDisabledReason() ?? (hasPrice ? null : t('markets.eptPrice.required'));

  const changeMessage =
    deviationPct &&
    t('markets.eptPrice.change', { change: formatPercent(deviationPct, { isSigned: true }) });
  const isLargeChange = deviationPct?.abs().gte(LARGE_CHANGE_PCT);

  function showPublishedPrice() {
    price.field.onChange('');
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
    <Screen
      title={t('operator.links.eptPrice.title')}
      footer={pricesQuery.currentData ? footer : null}
    >
      <QueryState query={pricesQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <DetailHeader
              icon={<AssetIcon asset="EPT" size={64} />}
              amount={referencePrice ? formatPrice(referencePrice) : t('markets.noPrice.title')}
              caption={t(referencePrice ? 'markets.eptPrice.current' : 'markets.eptPrice.unset')}
            />
            <Card>
              <AmountInput
                amount={price}
                label={t('markets.eptPrice.label')}
                hint={changeMessage}
              />
            </Card>
            <Footnote>{t('markets.eptPrice.explanation')}</Footnote>
          </>
        )}
      </QueryState>
      <DecisionSheet
        isVisible={isConfirming}
        textKey="markets.eptPrice.decision"
        textParams={{
          price: formatPrice(price.value ?? 0),
          changeMessage,
          context: isLargeChange ? 'large' : undefined,
        }}
        isDestructive={isLargeChange}
        onSubmit={() => setPlatformPrice({ aud: price.value })}
        onSuccess={showPublishedPrice}
        onClose={() => setIsConfirming(false)}
      />
      <DiscardGuard isDirty={price.field.value !== ''} />
    </Screen>
  );
}
