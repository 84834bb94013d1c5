import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/graphics/Icon';
import { Text } from '../../components/text/Text';

const SHORTCUTS = [
  { routeName: 'Recipients', icon: 'paper-plane-outline', labelKey: 'common.tabs.Send' },
  { routeName: 'Markets', icon: 'swap-horizontal-outline', labelKey: 'home.trade' },
  { routeName: 'Vault', icon: 'lock-closed-outline', labelKey: 'common.tabs.Vault' },
  { routeName: 'Support', icon: 'headset-outline', labelKey: 'common.support' },
];

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row gap-2.5">
      {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
        <Pressable
          key={routeName}
          role="button"
          onPress={() => navigation.navigate(routeName)}
          className="flex-1 items-center gap-1 rounded-2xl bg-surface py-2.5 active:opacity-70"
        >
          <Icon name={icon} size={24} color="positive" />
          <Text
            variant="caption"
            weight="semibold"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
          >
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
