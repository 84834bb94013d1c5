import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../components/layout/LinkCard';
import { Notice } from '../../components/feedback/Notice';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const VERIFICATION_NOTICES = {
  none: { tone: 'positive', icon: 'shield-checkmark-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  rejected: { tone: 'negative', icon: 'alert-circle-outline' },
};

/** Links to whatever the account's role or status calls for. */
export function AccountNotices({ debt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, kycStatus, isFrozen, email, isEmailConfirmed } = useCurrentUser();

  return (
    <>
      {role === 'operator' ? (
        <LinkCard
          icon="briefcase-outline"
          title={t('home.operator.title')}
          subtitle={t('home.operator.message')}
          onPress={() => navigation.navigate('OperatorConsole')}
        />
      ) : null}
      {debt ? (
        <Notice
          icon="card-outline"
          title={t('home.debt.title')}
          message={t('home.debt.message')}
          onPress={() =>
            navigation.navigate('ChargebackDetail', { chargebackId: debt.chargebackId })
          }
        />
      ) : null}
      {isFrozen ? (
        <Notice
          tone="negative"
          icon="snow-outline"
          title={t('home.frozen.title')}
          message={t('home.frozen.message')}
          onPress={() => navigation.navigate('Support')}
        />
      ) : null}
      {role === 'customer' && kycStatus !== 'approved' ? (
        <Notice
          {...VERIFICATION_NOTICES[kycStatus]}
          title={t(`home.verification.${kycStatus}.title`)}
          message={t(`home.verification.${kycStatus}.message`)}
          onPress={() => navigation.navigate('Verification')}
        />
      ) : null}
      {isEmailConfirmed === false ? (
        <Notice
          icon="mail-unread-outline"
          title={t('security.confirmEmail.title')}
          message={t('security.confirmEmail.notice', { email })}
          onPress={() => navigation.navigate('ConfirmEmail')}
        />
      ) : null}
    </>
  );
}
