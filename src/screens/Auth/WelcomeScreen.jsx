import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/buttons/Button';
import { FocusedStatusBar } from '../../components/layout/FocusedStatusBar';
import { Icon } from '../../components/graphics/Icon';
import { Text } from '../../components/text/Text';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { LanguagePill } from './LanguagePill';
import { SessionEndNotice } from './SessionEndNotice';
import { WelcomeArtwork } from './WelcomeArtwork';

const BENEFIT_ICONS = { instant: 'flash', lowCost: 'pricetag', safe: 'shield-checkmark' };

function Benefits() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} className="flex-row items-center gap-1.5">
          <Icon name={icon} size={15} color="primary" />
          <Text variant="row">{t(`auth.welcome.${benefit}`)}</Text>
        </View>
      ))}
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const headlineVariant = useIsNarrowScreen() ? 'title' : 'amount';

  return (
    <View className="flex-1 bg-tabBar" style={{ paddingBottom: insets.bottom }}>
      <FocusedStatusBar />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}
      >
        <View className="z-10 flex-row items-center justify-between px-5 py-3">
          <Text variant="title">boab</Text>
          <LanguagePill />
        </View>
        <View className="grow gap-3 px-5">
          <WelcomeArtwork />
          <Text role="heading" variant={headlineVariant}>
            {`${t('auth.welcome.headline')}\n`}
            <Text variant={headlineVariant} color="primary">
              {t('auth.welcome.headlineAccent')}
            </Text>
          </Text>
          <Text color="textSecondary">{t('auth.welcome.message')}</Text>
          <Benefits />
        </View>
      </ScrollView>
      <View className="gap-3 px-5 pb-4 pt-6">
        <SessionEndNotice />
        <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          variant="outline"
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </View>
  );
}
