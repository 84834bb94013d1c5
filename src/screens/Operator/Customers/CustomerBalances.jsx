import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../../components/graphics/AssetIcon';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/rows/ListRow';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { ASSETS } from '../../../constants/currencies';
import { useFormatters } from '../../../hooks/useFormatters';

/** Lists the available AUD and every other balance above zero, as `{ currency, account, amount }`. */
function listBalances({ wallets, vaultBalances }) {
  const getVaultAmount = (currency) =>
    vaultBalances.find(({ asset }) => asset === currency)?.balance ?? '0';

  return wallets
    .flatMap(({ currency, available, locked }) => [
      { currency, account: 'available', amount: available },
      { currency, account: 'locked', amount: locked },
      { currency, account: 'vault', amount: getVaultAmount(currency) },
    ])
    .filter(
      ({ currency, account, amount }) =>
        new Big(amount).gt(0) || (currency === 'AUD' && account === 'available'),
    );
}

export function CustomerBalances({ customer }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  return (
    <>
      <SectionHeader title={t('operator.customer.balances')} />
      <Card padding="listRows">
        {listBalances(customer).map(({ currency, account, amount }) => (
          <ListRow
            key={`${currency}-${account}`}
            leading={<AssetIcon asset={currency} />}
            title={ASSETS[currency]?.name ?? currency}
            subtitle={t(`operator.customer.accounts.${account}`)}
            value={formatAmount(amount, currency)}
          />
        ))}
      </Card>
    </>
  );
}
