import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Notice } from '../../../components/feedback/Notice';
import { PushPermissionCard } from '../../../components/feedback/PushPermissionCard';
import { Card } from '../../../components/layout/Card';
import { ResultHeader } from '../../../components/layout/ResultHeader';
import { Screen } from '../../../components/layout/Screen';
import { CopyableDetailRow } from '../../../components/rows/DetailRow';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { getPhase, isPaidFor, isSettled } from '../transferStatus';
import { CancelTransferButton } from './CancelTransferButton';
import { CardPaymentActions } from './CardPaymentActions';
import { CollectionCodeCard } from './CollectionCodeCard';
import { describeOutcome } from './describeOutcome';
import { FailureNotice } from './FailureNotice';
import { RepeatOfferCard } from './RepeatOfferCard';
import { TellRecipientCard } from './TellRecipientCard';
import { getNextStep } from './TransferActions';
import { useLiveTransferQuery } from './useLiveTransferQuery';

const APPEARANCES = {
  awaitingPayment: { tone: 'warning', icon: 'card-outline' },
  inProgress: { tone: 'positive', icon: 'paper-plane' },
  underReview: { tone: 'warning' },
  paidOut: { tone: 'positive' },
  unpaid: { tone: 'negative' },
  paymentFailed: { tone: 'negative' },
  cancelled: { tone: 'neutral' },
};

function ResultActions({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (transfer.status === 'created') return <CardPaymentActions transfer={transfer} />;
  if (transfer.status === 'failed') {
    const { labelKey, route } = getNextStep(transfer);
    return <Button label={t(labelKey)} onPress={() => navigation.replace(...route)} />;
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t(isSettled(transfer) ? 'send.result.view' : 'send.result.track')}
        onPress={() => navigation.replace('TransferDetail', { transferId: transfer.id })}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </ButtonRow>
  );
}

/** Params: `transfer`, the response to the confirmation, which shows without another request. */
export function TransferResultScreen({ route }) {
  const { t } = useTranslation();
  const { formatPayout } = useTransferFormatters();
  const query = useLiveTransferQuery(route.params.transfer.id);
  const transfer = query.currentData ?? route.params.transfer;
  const phase = getPhase(transfer);
  const { title, message, declineReason } = describeOutcome(transfer, t);
  const isSent = isPaidFor(transfer);

  return (
    <Screen variant="result" refreshQuery={query} footer={<ResultActions transfer={transfer} />}>
      <ResultHeader
        // A new phase replays the animation and the haptic.
        key={phase}
        {...(APPEARANCES[phase] ?? { tone: 'warning' })}
        badges={[transfer.recipient.countryCode]}
        title={title}
        amount={isSent ? formatPayout(transfer) : undefined}
        message={message}
      />
      <Notice tone="negative" title={t('funding.failed.reason')} message={declineReason} />
      <FailureNotice transfer={transfer} />
      <CollectionCodeCard transfer={transfer} />
      <TellRecipientCard transfer={transfer} />
      {isSent ? <RepeatOfferCard transfer={transfer} /> : null}
      <Card className="px-5" padding="listRows">
        <CopyableDetailRow label={t('send.labels.reference')} value={transfer.reference} />
      </Card>
      {isSent ? <PushPermissionCard /> : null}
      {isSent && transfer.isCancellable ? <CancelTransferButton transfer={transfer} /> : null}
    </Screen>
  );
}
