import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/graphics/Icon';
import { Text } from '../../components/text/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';

const SHORTCUTS = [
  { routeName: 'Recipients', icon: 'paper-plane-outline', labelKey: 'common.tabs.Send' },
  { routeName: 'Receive', icon: 'arrow-down-outline', labelKey: 'home.receive' },
  { routeName: 'Markets', icon: 'swap-horizontal-outline', labelKey: 'home.trade' },
  { routeName: 'Vault', icon: 'lock-closed-outline', labelKey: 'common.tabs.Vault' },
  { routeName: 'Support', icon: 'headset-outline', labelKey: 'home.support' },
];

const NARROW_LABEL_STYLE = { fontSize: 11 };

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();

  return (
    <View className="flex-row flex-wrap justify-center rounded-card bg-surface px-1">
      {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
        <Pressable
          key={routeName}
          role="button"
          onPress={() => navigation.navigate(routeName)}
          className={clsx(
            'items-center gap-1 py-3 active:opacity-70',
            isLargeText ? 'w-[33%]' : 'flex-1',
          )}
        >
          <Icon name={icon} size={24} color="positive" />
          <Text
            variant="caption"
            weight="semibold"
            style={isNarrowScreen && !isLargeText ? NARROW_LABEL_STYLE : undefined}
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
