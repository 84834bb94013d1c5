import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PushPermissionCard } from '../../components/feedback/PushPermissionCard';
import { Screen } from '../../components/layout/Screen';
import { useGetKycQuery } from '../../services/kycApi';
import { SubmissionSummary } from './SubmissionSummary';

export function VerificationPending() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kycQuery = useGetKycQuery();

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
      <Button label={t('common.fundWallet')} onPress={() => navigation.replace('FundWallet')} />
    </ButtonRow>
  );

  return (
    <Screen title={t('verification.title')} footer={footer}>
      <EmptyState
        tone="warning"
        icon="hourglass-outline"
        title={t('verification.pending.title')}
        message={t('verification.pending.message')}
      />
      <PushPermissionCard
        title={t('verification.pending.pushTitle')}
        message={t('verification.pending.pushMessage')}
      />
      <SubmissionSummary kycQuery={kycQuery} />
    </Screen>
  );
}
