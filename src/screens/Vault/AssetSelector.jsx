import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyPill } from '../../components/forms/CurrencyPill';
import { CurrencySheet } from '../../components/sheets/CurrencySheet';
import { ASSET_CODES, ASSETS } from '../../constants/currencies';

/** A currency pill that offers every asset, each with its entry in `balances`. */
export function AssetSelector({ asset, balances, onChange }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <CurrencyPill
        currency={asset}
        label={t('vault.form.changeAsset', { assetName: ASSETS[asset].name })}
        onPress={() => setIsSheetVisible(true)}
      />
      <CurrencySheet
        isVisible={isSheetVisible}
        title={t('trade.asset')}
        currencies={ASSET_CODES}
        balances={balances}
        value={asset}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
