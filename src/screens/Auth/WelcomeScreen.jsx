import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { FocusedStatusBar } from '../../components/layout/FocusedStatusBar';
import { Icon } from '../../components/graphics/Icon';
import { Logo } from '../../components/graphics/Logo';
import { ThemeProvider } from '../../components/layout/ThemeProvider';
import { EstimateCalculator } from '../../components/sending/EstimateCalculator';
import { PinnedText, Text } from '../../components/text/Text';
import { selectColorScheme } from '../../features/preferencesSlice';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { LegalLinks } from '../../components/legal/LegalLinks';
import { LanguagePill } from './LanguagePill';
import { SessionEndNotice } from './SessionEndNotice';
import { WelcomeArtwork } from './WelcomeArtwork';

// Keeps the other amount above the keyboard while the first is typed.
const FOCUSED_FIELD_MARGIN = 240;
// In a shorter window, the artwork and the pinned links would push the payout out of view.
const FULL_LAYOUT_MINIMUM_HEIGHT = 760;
const BENEFIT_ICONS = { instant: 'flash', lowCost: 'pricetag', safe: 'shield-checkmark' };

function Benefits() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 pt-3">
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} className="flex-row items-center gap-1.5">
          <Icon name={icon} size={15} color="primary" />
          <Text variant="caption" weight="semibold">
            {t(`auth.welcome.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const colorScheme = useSelector(selectColorScheme);
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = useIsNarrowScreen() || height / fontScale < FULL_LAYOUT_MINIMUM_HEIGHT;
  const headlineVariant = isCompact ? 'title' : 'amount';
  // The calculator follows the system's theme, and a dark card needs the darker background.
  const backgroundClass = useColorScheme() === 'dark' ? 'bg-background' : 'bg-tabBar';

  return (
    <View className={`flex-1 ${backgroundClass}`} style={{ paddingBottom: insets.bottom }}>
      <FocusedStatusBar />
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top }}
      >
        <View className="flex-row items-center justify-between px-5 py-2">
          <View className="flex-row items-center gap-1.5">
            {isCompact ? <Logo size={32} /> : null}
            <Text variant="title" allowFontScaling={false}>
              boab
            </Text>
          </View>
          <LanguagePill />
        </View>
        <View className="grow px-5">
          <Text role="heading" variant={headlineVariant} className="py-2">
            {`${t('auth.welcome.headline')}\n`}
            <Text variant={headlineVariant} color="primary">
              {t('auth.welcome.headlineAccent')}
            </Text>
          </Text>
          {isCompact ? <View className="h-2" /> : <WelcomeArtwork />}
          <ThemeProvider scheme={colorScheme} className="gap-3">
            <EstimateCalculator />
          </ThemeProvider>
          <Benefits />
          {isCompact ? <LegalLinks hasHelp /> : null}
        </View>
      </KeyboardAwareScrollView>
      <View className={clsx('gap-2.5 px-5 pt-3', isCompact ? 'pb-4' : 'pb-1')}>
        <PinnedText>
          <SessionEndNotice />
        </PinnedText>
        <ButtonRow>
          <Button
            variant="outline"
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
        </ButtonRow>
        {isCompact ? null : <LegalLinks hasHelp />}
      </View>
    </View>
  );
}
