import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { CopyableDetailRow, DetailRow } from '../../components/rows/DetailRow';
import { ResultHeader } from '../../components/layout/ResultHeader';
import { Screen } from '../../components/layout/Screen';
import { useFormatters } from '../../hooks/useFormatters';

function WithdrawalDetails({ transfer: { sendAud, recipient, reference } }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();

  return (
    <Card padding="detailRows">
      <DetailRow label={t('account.withdrawal.amount')} value={formatAud(sendAud)} />
      <DetailRow label={t('account.withdrawal.bank')} value={recipient.providerName} />
      <DetailRow label={t('account.withdrawal.accountNumber')} value={recipient.accountNumber} />
      <CopyableDetailRow label={t('send.labels.reference')} value={reference} />
    </Card>
  );
}

/** Sits directly above Close account, so Back returns to the remaining steps. */
export function ClosureStepResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { action, transfer } = route.params;

  return (
    <Screen
      variant="result"
      footer={<Button label={t('common.continue')} onPress={navigation.goBack} />}
    >
      <ResultHeader
        tone={transfer ? 'warning' : 'positive'}
        title={t(`account.actions.${action}.resultTitle`)}
        message={t(`account.actions.${action}.resultMessage`)}
      />
      {transfer ? <WithdrawalDetails transfer={transfer} /> : null}
    </Screen>
  );
}
