import { useTranslation } from 'react-i18next';
import { getAssetName } from '../../constants/currencies';
import { useBalanceFormatter } from '../../hooks/useBalanceMask';
import { AssetIcon } from '../graphics/AssetIcon';
import { OptionSheet } from './OptionSheet';

/** Offers one of `currencies`, each with its entry in any `balances`. Other props go to OptionSheet. */
export function CurrencySheet({ currencies, balances, ...sheetProps }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormatter();

  const options = currencies.map((currency) => ({
    value: currency,
    label: currency === 'AUD' ? t('trade.australianDollars') : getAssetName(currency),
    description:
      balances && t('trade.available', { amount: formatBalance(balances[currency], currency) }),
    leading: <AssetIcon asset={currency} />,
  }));

  return <OptionSheet options={options} {...sheetProps} />;
}
