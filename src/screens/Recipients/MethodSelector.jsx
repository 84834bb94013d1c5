import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/graphics/Icon';
import { Text } from '../../components/text/Text';

const ICONS = {
  mobile_money: 'phone-portrait-outline',
  bank: 'business-outline',
  cash: 'cash-outline',
};

function MethodTile({ method, isSelected, onSelect }) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => !isSelected && onSelect(method)}
      className={clsx(
        'flex-1 items-center gap-1.5 rounded-2xl px-1 py-3 active:opacity-70',
        isSelected ? 'bg-contrast' : 'bg-surface',
      )}
    >
      <Icon name={ICONS[method]} size={22} color={isSelected ? 'onContrast' : 'positive'} />
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'onContrast' : 'text'}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {t(`common.payoutMethods.${method}`)}
      </Text>
    </Pressable>
  );
}

export function MethodSelector({ methods, value, onChange }) {
  const { t } = useTranslation();

  return (
    <View className="gap-1.5 pb-1">
      <Text variant="caption" weight="medium">
        {t('recipients.method')}
      </Text>
      <View role="radiogroup" aria-label={t('recipients.method')} className="flex-row gap-2">
        {methods.map((method) => (
          <MethodTile
            key={method}
            method={method}
            isSelected={method === value}
            onSelect={onChange}
          />
        ))}
      </View>
    </View>
  );
}
