import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PushPermissionCard } from '../../components/feedback/PushPermissionCard';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { EstimateCalculator } from '../../components/sending/EstimateCalculator';
import { Text } from '../../components/text/Text';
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
      <View className="items-center gap-1.5 pb-1">
        <IconCircle tone="warning" icon="hourglass-outline" size={56} />
        <Text role="heading" variant="heading" className="text-center">
          {t('verification.pending.title')}
        </Text>
        <Text color="textSecondary" className="text-center">
          {t('verification.pending.message')}
        </Text>
      </View>
      <SectionHeader title={t('rates.calculator.whileWaiting')} />
      <EstimateCalculator />
      <PushPermissionCard
        title={t('verification.pending.pushTitle')}
        message={t('verification.pending.pushMessage')}
      />
      <SubmissionSummary kycQuery={kycQuery} />
    </Screen>
  );
}
