import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PercentPresets } from '../../components/buttons/PercentPresets';
import { AmountInput } from '../../components/forms/AmountInput';
import { useFormatters } from '../../hooks/useFormatters';
import { calculateChange } from '../../utils/priceChange';

const PRESET_CHANGES_PCT = [1, 3, 5, 10];

function useDistanceMessage({ selection: { side }, price, marketPrice }) {
  const { t } = useTranslation();
  const { formatPercent, formatMarketPrice } = useFormatters();
  if (!marketPrice) return null;

  const params = { price: formatMarketPrice(marketPrice) };
  if (!price.value) return t(`orders.market.${side}.now`, params);

  const { changePct } = calculateChange(marketPrice, price.value);
  const direction = changePct.lt(0) ? 'below' : 'above';
  return t(`orders.market.${side}.${direction}`, {
    ...params,
    distance: formatPercent(changePct.abs()),
  });
}

/** The order's price, its distance from the market, and presets on the side where it would wait. */
export function OrderPriceField({ form }) {
  const { t } = useTranslation();
  const { kind, price, marketPrice, setField } = form;
  const changesPct = PRESET_CHANGES_PCT.map((pct) => (kind === 'limitSale' ? pct : -pct));

  return (
    <View className="gap-3">
      <AmountInput
        amount={price}
        label={t(`orders.priceLabels.${kind}`)}
        hint={useDistanceMessage(form)}
      />
      <PercentPresets
        value={marketPrice}
        changesPct={changesPct}
        onSelect={(value) => setField('price', value)}
      />
    </View>
  );
}
