import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';

/** Whether the account of a chargeback or a correction still owes anything. */
export const hasDebt = ({ owedAud }) => new Big(owedAud).gt(0);

export function RepayButton({ owedAud }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="card-outline"
      label={t('funding.chargeback.repay')}
      onPress={() => navigation.navigate('FundWallet', { amountAud: owedAud })}
    />
  );
}
