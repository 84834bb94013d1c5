import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ASSET_DECIMALS } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';
import { getPaidLeg } from './order';

const AUD_PRESETS = ['50', '100', '500'];
const PERCENTAGE_PRESETS = [25, 50, 75];

/** Offers round amounts when paying in AUD, and shares of the balance when paying in an asset. */
export function AmountPresets({ form: { selection, setAmount }, balances }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const paidLeg = getPaidLeg(selection.side);
  const balance = balances[selection[paidLeg]];

  const presets =
    selection[paidLeg] === 'AUD'
      ? AUD_PRESETS.map((amount) => ({ label: t('trade.audPreset', { amount }), amount }))
      : PERCENTAGE_PRESETS.map((percentage) => ({
          label: formatPercent(percentage, { decimals: 0 }),
          amount: new Big(balance).times(percentage).div(100).round(ASSET_DECIMALS, Big.roundDown),
        }));

  return (
    <View className="flex-row flex-wrap gap-2">
      {[...presets, { label: t('common.max'), amount: balance }].map(({ label, amount }) => (
        <Chip
          key={label}
          label={label}
          className="grow"
          onPress={() => setAmount(paidLeg, amount)}
        />
      ))}
    </View>
  );
}
