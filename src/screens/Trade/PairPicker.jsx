import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AssetIcon } from '../../components/AssetIcon';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { ASSET_CODES, ASSETS } from '../../constants/currencies';
import { useFormatters } from '../../hooks/useFormatters';
import { listQuoteCurrencies } from './order';

function CurrencyPicker({ label, currencies, value, balances, onChange }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  const options = currencies.map((currency) => ({
    value: currency,
    label: currency === 'AUD' ? t('trade.australianDollars') : ASSETS[currency].name,
    description: t('trade.available', { amount: formatAmount(balances[currency], currency) }),
    leading: <AssetIcon asset={currency} size={40} />,
  }));

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${value}`}
        onPress={() => setIsOpen(true)}
        className="grow flex-row items-center gap-2 rounded-card bg-surface px-3 py-2.5 active:opacity-60"
      >
        <AssetIcon asset={value} size={28} />
        <View className="shrink grow">
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text variant="row">{value}</Text>
            <Icon name="chevron-down" size={15} color="textSecondary" />
          </View>
        </View>
      </Pressable>
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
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
