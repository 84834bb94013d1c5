import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { ASSET_DECIMALS } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';
import { ChipGroup } from './ChipGroup';

const PERCENTAGES = [25, 50, 75];

/**
 * Offers shares of `balance`, or else `presets` (`{ label, value }`), and then Max. It omits
 * an amount of zero. `onSelect` receives a decimal string.
 */
export function BalancePresets({ balance, presets, decimals = ASSET_DECIMALS, onSelect }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  const shares = PERCENTAGES.map((percentage) => ({
    label: formatPercent(percentage, { decimals: 0 }),
    value: new Big(balance).times(percentage).div(100).round(decimals, Big.roundDown),
  }));
  const options = [...(presets ?? shares), { label: t('common.max'), value: balance }].filter(
    ({ value }) => new Big(value).gt(0),
  );
  if (options.length === 0) return null;

  return <ChipGroup options={options} onSelect={(amount) => onSelect(new Big(amount).toFixed())} />;
}
