import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Card } from '../../components/layout/Card';
import { ResultHeader } from '../../components/layout/ResultHeader';
import { Screen } from '../../components/layout/Screen';
import { CopyableDetailRow, DetailRow } from '../../components/rows/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';

function getTextKey({ transfer, isClosing }) {
  if (isClosing) return 'withdrawals.results.closing';
  return `withdrawals.results.${transfer.status === 'flagged' ? 'underReview' : 'sent'}`;
}

/** Replaces the form, so Back returns to Home or to the remaining steps of a closure. */
export function WithdrawalResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { transfer, isClosing } = route.params;
  const { id: transferId, status, sendAud, recipient, reference } = transfer;
  const textKey = getTextKey(route.params);

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('withdrawals.results.track')}
        onPress={() => navigation.replace('TransferDetail', { transferId })}
      />
      <Button
        label={t(isClosing ? 'common.continue' : 'common.done')}
        onPress={navigation.goBack}
      />
    </ButtonRow>
  );

  return (
    <Screen variant="result" footer={footer}>
      <ResultHeader
        tone={status === 'flagged' ? 'warning' : 'positive'}
        title={t(`${textKey}.title`)}
        amount={formatAud(sendAud)}
        message={t(`${textKey}.message`)}
      />
      <Card padding="detailRows">
        <DetailRow label={t('withdrawals.bank')} value={recipient.providerName} />
        <DetailRow label={t('withdrawals.accountNumber')} value={recipient.accountNumber} />
        <CopyableDetailRow label={t('send.labels.reference')} value={reference} />
      </Card>
    </Screen>
  );
}
