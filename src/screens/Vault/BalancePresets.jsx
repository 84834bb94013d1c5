import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ASSET_DECIMALS } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';

const PERCENTAGES = [25, 50, 75, 100];

/** Offers shares of `balance`, up to Max. `onSelect` receives the text for the amount field. */
export function BalancePresets({ balance, onSelect }) {
  const { t } = useTranslation();
  const { formatAmountInput, formatPercent } = useFormatters();

  function selectShare(percentage) {
    const share = new Big(balance).times(percentage).div(100).round(ASSET_DECIMALS, Big.roundDown);
    onSelect(formatAmountInput(share.toFixed()));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {PERCENTAGES.map((percentage) => (
        <Chip
          key={percentage}
          label={percentage === 100 ? t('common.max') : formatPercent(percentage, { decimals: 0 })}
          onPress={() => selectShare(percentage)}
          className="grow"
        />
      ))}
    </View>
  );
}
