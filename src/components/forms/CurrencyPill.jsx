import { Pressable, View } from 'react-native';
import { AssetIcon } from '../graphics/AssetIcon';
import { Flag } from '../graphics/Flag';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

/** Names the currency beside an amount. With `onPress` and `label`, it is a button that changes it. */
export function CurrencyPill({ currency, countryCode, icon = 'chevron-down', label, onPress }) {
  const pill = (
    <View className="flex-row items-center gap-2 rounded-full bg-surfaceMuted py-2 pl-2.5 pr-3">
      {countryCode ? <Flag countryCode={countryCode} /> : <AssetIcon asset={currency} size={24} />}
      <Text variant="row" maxFontSizeMultiplier={1.2}>
        {currency}
      </Text>
      {onPress ? <Icon name={icon} size={16} color="textSecondary" /> : null}
    </View>
  );

  if (!onPress) return pill;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-60"
    >
      {pill}
    </Pressable>
  );
}
