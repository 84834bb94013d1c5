import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { OptionRow } from '../../components/rows/OptionRow';
import { Text } from '../../components/text/Text';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGetMeQuery } from '../../services/usersApi';
import { BiometricLockRow } from './BiometricLockRow';
import { EmailsRow } from './EmailsRow';
import { FreezeAccountRow } from './FreezeAccountRow';
import { LanguageRow } from './LanguageRow';
import { NotificationsRow } from './NotificationsRow';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { ThemeRow } from './ThemeRow';

const KYC_STATUS_COLORS = {
  none: 'textSecondary',
  pending: 'warning',
  approved: 'positive',
  rejected: 'negative',
};

function Section({ title, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <Card padding="listRows">{children}</Card>
    </>
  );
}

/** Renders the session's stored user, so it has no loading state and works offline. */
export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { version } = useAppConfig();
  const { handle, kycStatus } = useCurrentUser();
  const userQuery = useGetMeQuery();

  return (
    <Screen title={t('settings.title')} refreshQuery={userQuery}>
      <ProfileCard />
      <Section title={t('settings.sections.account')}>
        <OptionRow
          icon="person-outline"
          title={t('details.title')}
          subtitle={t('details.caption')}
          onPress={() => navigation.navigate('Details')}
        />
        <OptionRow
          icon="at-outline"
          title={t('settings.handle.label')}
          subtitle={`@${handle}`}
          onPress={() => navigation.navigate('ChangeHandle')}
        />
        <OptionRow
          icon="shield-checkmark-outline"
          title={t('settings.verification.title')}
          subtitle={t(`settings.verification.${kycStatus}`)}
          subtitleColor={KYC_STATUS_COLORS[kycStatus]}
          onPress={() => navigation.navigate('Verification')}
        />
        <OptionRow
          icon="document-text-outline"
          title={t('settings.statements')}
          onPress={() => navigation.navigate('Statements')}
        />
        <OptionRow
          icon="calculator-outline"
          title={t('tax.title')}
          onPress={() => navigation.navigate('TaxReport')}
        />
      </Section>
      <Section title={t('settings.sections.preferences')}>
        <LanguageRow />
        <ThemeRow />
        <NotificationsRow />
        <EmailsRow />
      </Section>
      <Section title={t('settings.sections.security')}>
        <BiometricLockRow />
        <OptionRow
          icon="key-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <OptionRow
          icon="shield-half-outline"
          title={t('security.twoStep.title')}
          subtitle={t('security.twoStep.hint')}
          onPress={() => navigation.navigate('TwoStep')}
        />
        <OptionRow
          icon="phone-portrait-outline"
          title={t('security.devices.title')}
          subtitle={t('security.devices.hint')}
          onPress={() => navigation.navigate('Devices')}
        />
        <FreezeAccountRow />
      </Section>
      <Section title={t('settings.sections.help')}>
        <OptionRow
          icon="headset-outline"
          title={t('common.support')}
          onPress={() => navigation.navigate('Support')}
        />
        <OptionRow
          icon="chatbubbles-outline"
          title={t('help.cases.title')}
          onPress={() => navigation.navigate('Cases')}
        />
        <OptionRow
          icon="information-circle-outline"
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      <Card padding="listRows" className="mt-3">
        <SignOutRow />
        <OptionRow
          icon="close-circle-outline"
          tone="negative"
          title={t('account.close.title')}
          titleColor="negative"
          onPress={() => navigation.navigate('CloseAccount')}
        />
      </Card>
      <Text variant="caption" color="textSecondary" className="pt-1 text-center">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}
