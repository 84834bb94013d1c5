import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { LanguagePill } from './LanguagePill';

/** The layout of a signed-out form. */
export function AuthScreen({ title, message, footer, children }) {
  return (
    <Screen headerAction={<LanguagePill />} footer={footer}>
      <View className="gap-2 pb-3 pt-4">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
