import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { LedgerSpinner } from '../feedback/LedgerSpinner';
import { Text } from '../text/Text';

export function TabHeader({ title, action }) {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-5 py-3">
      <View className="flex-1 flex-row items-center gap-3">
        <Text role="heading" variant="title" numberOfLines={1} className="shrink">
          {title}
        </Text>
        <LedgerSpinner />
      </View>
      {action}
    </View>
  );
}

export function StackHeader({ title, action, isResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2 px-5 py-3">
      <IconButton
        icon={isResult ? 'close' : 'chevron-back'}
        label={t(isResult ? 'common.close' : 'common.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant="section"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11">{action}</View>
    </View>
  );
}
