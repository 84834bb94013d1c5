import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyPill } from '../../components/forms/CurrencyPill';
import { CurrencySheet } from '../../components/sheets/CurrencySheet';
import { getAssetName } from '../../constants/currencies';

/** A currency pill that offers `assets`, each with its entry in `balances`. */
export function AssetSelector({ assets, asset, balances, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <CurrencyPill
        currency={asset}
        label={t('vault.form.changeAsset', { assetName: getAssetName(asset) })}
        onPress={() => setIsSheetVisible(true)}
      />
      <CurrencySheet
        isVisible={isSheetVisible}
        title={t('trade.asset')}
        currencies={assets}
        balances={balances}
        value={asset}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
