import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { buildVaultMoveRequest, useGetVaultQuery } from '../../services/vaultApi';
import { useShortfall } from './useShortfall';

function VaultShortfall({ shortfall: { currency: asset, amount }, vaultBalance, message }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { submit, isSubmitting, errorMessage, disabledReason } = useMoneyAction();
  const move = {
    direction: 'withdrawal',
    asset,
    amount: vaultBalance.lt(amount) ? vaultBalance.toFixed() : amount,
  };

  return (
    <>
      <Notice message={message} />
      <Notice tone="negative" message={errorMessage} />
      <Button
        isCompact
        variant="contrast"
        label={t('otc.detail.withdrawFromVault', { amount: formatAmount(move.amount, asset) })}
        isDisabled={disabledReason !== null}
        isLoading={isSubmitting}
        onPress={() => submit(buildVaultMoveRequest(move))}
      />
    </>
  );
}

/** Names what the wallet lacks to accept the quote, and offers a top-up or the vault. */
export function ShortfallNotice({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const shortfall = useShortfall(request);
  const { data: vault } = useGetVaultQuery(undefined, {
    skip: !shortfall || shortfall.currency === 'AUD',
  });
  if (!shortfall) return null;

  const { currency, amount } = shortfall;
  const getMessage = (source) =>
    t(`otc.detail.shortfall.${source}`, { amount: formatAmount(amount, currency) });
  const vaultBalance = new Big(vault?.items.find(({ asset }) => asset === currency)?.balance ?? 0);

  if (currency === 'AUD') {
    const openFunding = () =>
      navigation.navigate('FundWallet', { amountAud: amount, returnTo: 'OtcDetail' });
    return <Notice message={getMessage('funding')} onPress={openFunding} />;
  }
  if (vaultBalance.eq(0)) return <Notice message={getMessage('none')} />;
  return (
    <VaultShortfall
      shortfall={shortfall}
      vaultBalance={vaultBalance}
      message={getMessage('vault')}
    />
  );
}
