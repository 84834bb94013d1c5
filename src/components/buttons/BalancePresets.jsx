import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ASSET_DECIMALS } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';
import { Chip } from './Chip';

const PERCENTAGES = [25, 50, 75];

/**
 * Offers shares of `balance`, or else `presets` (`{ label, amount }`), and then Max.
 * `onSelect` receives a decimal string.
 */
export function BalancePresets({ balance, presets, decimals = ASSET_DECIMALS, onSelect }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  const shares = PERCENTAGES.map((percentage) => ({
    label: formatPercent(percentage, { decimals: 0 }),
    amount: new Big(balance).times(percentage).div(100).round(decimals, Big.roundDown),
  }));
  const options = [...(presets ?? shares), { label: t('common.max'), amount: balance }];

  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map(({ label, amount }) => (
        <Chip
          key={label}
          label={label}
          onPress={() => onSelect(new Big(amount).toFixed())}
          className="grow"
        />
      ))}
    </View>
  );
}
