import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layout/Card';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { PushPermissionCard } from '../../../components/feedback/PushPermissionCard';
import { ResultHeader } from '../../../components/layout/ResultHeader';
import { Screen } from '../../../components/layout/Screen';
import { useTransferFormatters } from '../../../hooks/useTransferFormatters';
import { getFirstName } from '../../../utils/names';
import { CollectionCodeCard } from './CollectionCodeCard';
import { FailureNotice } from './FailureNotice';
import { getPhase, isSettled } from '../transferStatus';
import { useLiveTransferQuery } from './useLiveTransferQuery';

const APPEARANCES = {
  inProgress: { tone: 'positive', icon: 'paper-plane' },
  underReview: { tone: 'warning' },
  paidOut: { tone: 'positive' },
  unpaid: { tone: 'negative' },
};

/** Params: `transfer`, the response to the confirmation, which shows without another request. */
export function TransferResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAud, formatPayout } = useTransferFormatters();
  const transferId = route.params.transfer.id;
  const transfer = useLiveTransferQuery(transferId).currentData ?? route.params.transfer;
  const { recipient, reference, sendAud, deliveryEstimate } = transfer;
  const phase = getPhase(transfer);

  return (
    <Screen
      variant="result"
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(isSettled(transfer) ? 'send.result.view' : 'send.result.track')}
            onPress={() => navigation.replace('TransferDetail', { transferId })}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </ButtonRow>
      }
    >
      <ResultHeader
        // A new phase replays the animation and the haptic.
        key={phase}
        {...(APPEARANCES[phase] ?? { tone: 'warning' })}
        badges={[recipient.countryCode]}
        title={t(`send.result.${phase}.title`)}
        message={t(`send.result.${phase}.message`, {
          name: getFirstName(recipient.name),
          amount: formatPayout(transfer),
          sendAud,
        })}
      />
      <FailureNotice transfer={transfer} />
      <CollectionCodeCard transfer={transfer} />
      <Card padding="detailRows">
        <CopyableDetailRow label={t('send.labels.reference')} value={reference} />
        <DetailRow label={t('send.labels.youSent')} value={formatAud(sendAud)} />
        {phase === 'inProgress' ? (
          <DetailRow
            label={t('send.labels.arrives')}
            value={t(`send.estimates.${deliveryEstimate}`)}
          />
        ) : null}
      </Card>
      {phase === 'unpaid' ? null : <PushPermissionCard />}
    </Screen>
  );
}
