import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { AssetIcon } from '../../../components/graphics/AssetIcon';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { ASSET_CODES, getAssetName } from '../../../constants/currencies';
import { selectPrice } from '../../../features/priceCacheSlice';
import { useBalanceFormatter } from '../../../hooks/useBalanceMask';
import { useFormatters } from '../../../hooks/useFormatters';
import { estimateSaleAmount, splitCardPayment } from '../payments';

/**
 * Lists the ways to pay `sendAud`, which can be empty, as the options of an OptionSheet. Each also
 * has the `title` of the quote's row.
 */
export function usePaymentOptions({ sendAud, quote, balances, minimumCardAud, sourceAsset }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatBalance = useBalanceFormatter();
  const heldAssets = ASSET_CODES.filter(
    (asset) => asset === sourceAsset || new Big(balances[asset]).gt(0),
  );
  const prices = useSelector(
    (state) => heldAssets.map((asset) => selectPrice(state, asset)),
    shallowEqual,
  );
  const isWalletShort = Boolean(sendAud) && new Big(sendAud).gt(balances.AUD);

  function describeBalance(currency, isShort) {
    const balance = formatBalance(balances[currency], currency);
    return t(isShort ? 'send.payment.shortBalance' : 'send.quote.balance', { balance });
  }

  function describeCard() {
    if (new Big(balances.AUD).eq(0)) return ['card', t('send.payment.card.emptyWallet')];
    if (!sendAud) return ['card', t('send.payment.card.shortfall')];
    if (!isWalletShort) return ['card', t('send.payment.card.unneeded')];

    const split = splitCardPayment({ sendAud, availableAud: balances.AUD, minimumCardAud });
    if (new Big(split.walletAud).lte(0)) return ['card', t('send.payment.card.whole', split)];
    const walletAmount = formatBalance(split.walletAud, 'AUD');
    return ['split', t('send.payment.split.description', { ...split, walletAmount })];
  }

  function createCardOption() {
    const [textKey, description] = describeCard();
    return {
      value: 'card',
      label: t(`send.payment.${textKey}.label`),
      title: t(`send.payment.${textKey}.title`),
      description,
      leading: <IconCircle icon="card-outline" />,
      isDisabled: Boolean(sendAud) && !isWalletShort,
    };
  }

  function createAssetOption(asset, index) {
    const isQuoted = quote?.sourceAsset === asset;
    const amount = isQuoted
      ? quote.sourceAmount
      : sendAud && prices[index] && estimateSaleAmount(sendAud, prices[index]);
    const isShort = Boolean(amount) && new Big(amount).gt(balances[asset]);
    const describeSale = () =>
      t(isQuoted ? 'send.payment.asset.sale' : 'send.payment.asset.estimate', {
        amount: formatNumber(amount),
        balance: formatBalance(balances[asset], asset, { isAbbreviated: true }),
      });

    return {
      value: asset,
      label: getAssetName(asset),
      title: t('send.payment.asset.title', { name: getAssetName(asset) }),
      description: amount && !isShort ? describeSale() : describeBalance(asset, isShort),
      leading: <AssetIcon asset={asset} />,
      isDisabled: isShort,
    };
  }

  const walletOption = {
    value: 'wallet',
    label: t('send.payment.wallet.label'),
    title: t('send.payment.wallet.title'),
    description: describeBalance('AUD', isWalletShort),
    leading: <AssetIcon asset="AUD" />,
    isDisabled: isWalletShort,
  };
  return [walletOption, createCardOption(), ...heldAssets.map(createAssetOption)];
}
