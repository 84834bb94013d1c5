import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../graphics/Icon';
import { IconButton } from '../buttons/IconButton';
import { Input } from './Input';

export function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-full border border-border bg-surface pl-4 pr-1">
      <Icon name="search" size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 flex-1 px-2.5 font-normal text-[15px]"
        {...inputProps}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}
