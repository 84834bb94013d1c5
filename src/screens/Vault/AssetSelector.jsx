import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AssetIcon } from '../../components/AssetIcon';
import { CurrencyPill } from '../../components/CurrencyPill';
import { OptionSheet } from '../../components/OptionSheet';
import { ASSET_CODES, ASSETS } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';

/** A currency pill that offers every asset, each with its entry in `balances`. */
export function AssetSelector({ asset, balances, onChange }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const options = ASSET_CODES.map((code) => ({
    value: code,
    label: ASSETS[code].name,
    description: formatAmount(balances[code], code),
    leading: <AssetIcon asset={code} size={40} />,
  }));

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <CurrencyPill
        currency={asset}
        label={t('vault.form.changeAsset', { assetName: ASSETS[asset].name })}
        onPress={openSheet}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('vault.form.chooseAsset')}
        options={options}
        value={asset}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
