import { useTranslation } from 'react-i18next';
import { ASSETS } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';
import { AssetIcon } from '../graphics/AssetIcon';
import { OptionSheet } from './OptionSheet';

/** Offers one of `currencies`, each with its entry in `balances`. Other props go to OptionSheet. */
export function CurrencySheet({ currencies, balances, ...sheetProps }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  const options = currencies.map((currency) => ({
    value: currency,
    label: currency === 'AUD' ? t('trade.australianDollars') : ASSETS[currency].name,
    description: t('trade.available', { amount: formatAmount(balances[currency], currency) }),
    leading: <AssetIcon asset={currency} size={40} />,
  }));

  return <OptionSheet options={options} {...sheetProps} />;
}
