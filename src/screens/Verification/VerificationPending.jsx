import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PushPermissionCard } from '../../components/feedback/PushPermissionCard';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { EstimateCalculator } from '../../components/sending/EstimateCalculator';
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
    <Screen title={t('verification.title')} refreshQuery={kycQuery} footer={footer}>
      <EmptyState
        illustration="identity"
        title={t('verification.pending.title')}
        message={t('verification.pending.message')}
      />
      <SectionHeader title={t('rates.calculator.whileWaiting')} />
      <EstimateCalculator />
      <PushPermissionCard
        title={t('verification.pending.pushTitle')}
        message={t('verification.pending.pushMessage')}
      />
      <SectionHeader title={t('verification.summary.title')} />
      <SubmissionSummary kycQuery={kycQuery} />
    </Screen>
  );
}
