import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { IconCircle } from '../../components/graphics/IconCircle';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { DestinationCard } from '../../components/sending/DestinationCard';
import { formatBsb } from '../../utils/formatBsb';

export function BankAccountFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('withdrawals.ownAccount')} />
      <TextField
        control={form.control}
        name="bsb"
        label={t('withdrawals.bsb')}
        placeholder="000-000"
        rules={{ required: t('withdrawals.bsbRequired') }}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('accountNumber')}
      />
      <TextField
        control={form.control}
        name="accountNumber"
        label={t('withdrawals.accountNumber')}
        rules={{ required: t('withdrawals.accountNumberRequired') }}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}

export function RememberedAccountCard({ account: { bsb, accountNumber }, onChange }) {
  const { t } = useTranslation();
  const providerName = `${t('withdrawals.bsb')} ${formatBsb(bsb)}`;

  return (
    <DestinationCard
      leading={<IconCircle icon="business-outline" />}
      title={t('withdrawals.ownAccount')}
      account={{ providerName, formattedAccountNumber: accountNumber }}
      onChange={onChange}
    />
  );
}
