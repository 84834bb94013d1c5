import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { ResultHeader } from '../../components/layout/ResultHeader';
import { Screen } from '../../components/layout/Screen';
import { selectEstimate } from '../../features/estimateSlice';

export function VerificationApproved() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const estimate = useSelector(selectEstimate);

  return (
    <Screen
      title={t('verification.title')}
      footer={
        <Button
          label={t('verification.approved.sendMoney')}
          onPress={() => navigation.replace(estimate.countryCode ? 'RecipientForm' : 'Recipients')}
        />
      }
    >
      <ResultHeader
        icon="shield-checkmark"
        badges={['KE', 'BTC', 'GH']}
        title={t('verification.approved.title')}
        message={t('verification.approved.message')}
      />
    </Screen>
  );
}
