import { useTranslation } from 'react-i18next';
import { BalancePresets } from '../../components/buttons/BalancePresets';
import { getPaidCurrency, getPaidLeg } from '../../utils/tradeOrder';

const PRESET_AMOUNTS_AUD = ['50', '100', '500'];

/** Offers round amounts when paying in AUD, and shares of the balance when paying in an asset. */
export function AmountPresets({ form: { selection, setAmount }, balances }) {
  const { t } = useTranslation();
  const currency = getPaidCurrency(selection);
  const audPresets = PRESET_AMOUNTS_AUD.map((amount) => ({
    label: t('trade.audPreset', { amount }),
    value: amount,
  }));

  return (
    <BalancePresets
      balance={balances[currency]}
      presets={currency === 'AUD' ? audPresets : undefined}
      onSelect={(amount) => setAmount(getPaidLeg(selection.side), amount)}
    />
  );
}
