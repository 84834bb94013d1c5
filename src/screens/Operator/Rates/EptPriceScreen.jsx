import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountInput } from '../../../components/forms/AmountInput';
import { AssetIcon } from '../../../components/graphics/AssetIcon';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { DetailHeader } from '../../../components/layout/DetailHeader';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FooterHint } from '../../../components/forms/FooterHint';
import { Footnote } from '../../../components/text/Footnote';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePricePolling } from '../../../hooks/usePrices';
import {
  useGetPlatformPriceLimitsQuery,
  useSetPlatformPriceMutation,
} from '../../../services/pricesApi';
import { combineQueries } from '../../../utils/combineQueries';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';
import { usePriceField } from '../usePriceField';

const LARGE_CHANGE_PCT = 10;

const isOutOfRange = (price, { minimumAud, maximumAud }) =>
  new Big(price).lt(minimumAud) || new Big(price).gt(maximumAud);

export function EptPriceScreen() {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useFormatters();
  const pricesQuery = usePricePolling();
  const query = combineQueries({ prices: pricesQuery, limits: useGetPlatformPriceLimitsQuery() });
  const limits = query.currentData?.limits;
  const { price, hasPrice, referencePrice, deviationPct } = usePriceField({
    base: 'EPT',
    quote: 'AUD',
  });
  const [setPlatformPrice] = useSetPlatformPriceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const rangeError =
    hasPrice && limits && isOutOfRange(price.value, limits)
      ? t('errors.price_move_too_large', { ...limits })
      : null;
  const priceProblem = hasPrice ? rangeError && 'outOfRange' : 'required';
  const disabledReason =
    useDecisionDisabledReason() ?? (priceProblem && t(`markets.eptPrice.${priceProblem}`));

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
      refreshQuery={query}
      footer={limits ? footer : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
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
                errorMessage={rangeError}
              />
            </Card>
            <Footnote>
              {t('markets.eptPrice.limits', {
                ...limits,
                minimum: formatPrice(limits.minimumAud),
                maximum: formatPrice(limits.maximumAud),
              })}
            </Footnote>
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
