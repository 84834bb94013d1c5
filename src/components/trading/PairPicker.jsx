import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AssetIcon } from '../graphics/AssetIcon';
import { ButtonRow } from '../buttons/ButtonRow';
import { CurrencySheet } from '../sheets/CurrencySheet';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { ASSET_CODES } from '../../constants/currencies';
import { listQuoteCurrencies } from '../../utils/tradeOrder';

function CurrencyPicker({ label, currencies, value, balances, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${value}`}
        onPress={() => setIsSheetVisible(true)}
        className="grow flex-row items-center gap-2 rounded-card bg-surface px-3 py-2.5 active:opacity-60"
      >
        <AssetIcon asset={value} size={28} />
        <View className="shrink">
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text variant="row">{value}</Text>
            <Icon name="chevron-down" size={15} color="textSecondary" />
          </View>
        </View>
      </Pressable>
      <CurrencySheet
        isVisible={isSheetVisible}
        title={label}
        currencies={currencies}
        balances={balances}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function PairPicker({ selection: { side, base, quote }, balances, onChange }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <CurrencyPicker
        label={t('trade.asset')}
        currencies={ASSET_CODES}
        value={base}
        balances={balances}
        onChange={(currency) => onChange({ base: currency })}
      />
      <CurrencyPicker
        label={t(`trade.quoteCurrency.${side}`)}
        currencies={listQuoteCurrencies(base)}
        value={quote}
        balances={balances}
        onChange={(currency) => onChange({ quote: currency })}
      />
    </ButtonRow>
  );
}
