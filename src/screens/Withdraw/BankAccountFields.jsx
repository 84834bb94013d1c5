import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { TextField } from '../../components/forms/TextField';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/rows/ListRow';
import { useAccountDescription } from '../../hooks/useAccountDescription';
import { formatBsb } from '../../utils/formatBsb';

export function BankAccountFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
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
  const description = useAccountDescription({
    providerName: `${t('withdrawals.bsb')} ${formatBsb(bsb)}`,
    formattedAccountNumber: accountNumber,
  });

  return (
    <Card padding="listRows">
      <ListRow
        leading={<IconCircle icon="business-outline" />}
        title={t('withdrawals.ownAccount')}
        subtitle={description}
        trailing={<TextButton label={t('withdrawals.change')} onPress={onChange} />}
      />
    </Card>
  );
}
