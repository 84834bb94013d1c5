import { View } from 'react-native';
import { Icon } from '../../components/graphics/Icon';
import { Logo } from '../../components/graphics/Logo';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { LanguagePill } from './LanguagePill';

function TitleIcon({ icon }) {
  return (
    <View className="mb-2 self-start rounded-full bg-positiveBackground p-3">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-primary">
        {icon ? (
          <Icon name={icon} size={30} color="onPrimary" />
        ) : (
          <Logo size={40} color="onPrimary" />
        )}
      </View>
    </View>
  );
}

/** The layout of a signed-out form. `icon` replaces the logo; a narrow screen shows neither. */
export function AuthScreen({ icon, title, message, footer, children }) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Screen headerAction={<LanguagePill />} footer={footer}>
      <View className="gap-2 pb-3 pt-4">
        {isNarrowScreen ? null : <TitleIcon icon={icon} />}
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
