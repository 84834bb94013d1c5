import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { LinkCard } from '../../components/layout/LinkCard';
import { Notice } from '../../components/feedback/Notice';
import { selectAreFirstStepsHidden } from '../../features/preferencesSlice';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getChargebackRoute, getCorrectionRoute } from '../../utils/resourceRoutes';
import { FirstStepsCard } from './FirstStepsCard';

function getDebtRoute({ chargebackId, correctionId }) {
  return correctionId ? getCorrectionRoute(correctionId) : getChargebackRoute(chargebackId);
}

/** An unverified customer always gets the steps, since they are Home's link to Verification. */
function useHasFirstSteps({ hasTransfers }) {
  const { role, kycStatus, isFrozen } = useCurrentUser();
  const areHidden = useSelector(selectAreFirstStepsHidden);
  if (role !== 'customer') return false;
  return kycStatus !== 'approved' || !(hasTransfers || isFrozen || areHidden);
}

/** Links to whatever the account's role or status calls for. */
export function AccountNotices({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, isFrozen, email, isEmailConfirmed } = useCurrentUser();
  const hasFirstSteps = useHasFirstSteps(home);
  const { debt, recentRecipients } = home;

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
          onPress={() => navigation.navigate(...getDebtRoute(debt))}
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
      {hasFirstSteps ? <FirstStepsCard recipient={recentRecipients[0]} /> : null}
      {isEmailConfirmed === false && !hasFirstSteps ? (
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
