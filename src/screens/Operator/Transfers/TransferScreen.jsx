import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import {
  useGetOperatorTransferQuery,
  useRefundTransferMutation,
  useReleaseTransferMutation,
} from '../../../services/operatorApi';
import { getCustomerName } from '../getCustomerName';
import { POLLING_INTERVAL_MS } from '../polling';
import { RecheckButton } from './RecheckButton';
import { ReviewButtons } from '../ReviewButtons';
import { TransferDetails } from './TransferDetails';
import { isOpenStatus } from './transferStatuses';

function ReviewSheets({ transfer: { id, sendAud, customer, recipient }, decision, onClose }) {
  const { formatAud } = useFormatters();
  const [releaseTransfer] = useReleaseTransferMutation();
  const [refundTransfer] = useRefundTransferMutation();
  const textParams = {
    amount: formatAud(sendAud),
    senderName: getCustomerName(customer),
    recipientName: recipient.name,
  };

  return (
    <>
      <DecisionSheet
        isVisible={decision === 'release'}
        textKey="operator.transfers.release"
        textParams={textParams}
        onSubmit={() => releaseTransfer({ id })}
        onClose={onClose}
      />
      <DecisionSheet
        isDestructive
        isReasonRequired
        isVisible={decision === 'refund'}
        textKey="operator.transfers.refund"
        textParams={textParams}
        onSubmit={(reason) => refundTransfer({ id, reason })}
        onClose={onClose}
      />
    </>
  );
}

function OpenTransferActions({ transfer: { id, status, userId, toUserId }, onDecide }) {
  const { t } = useTranslation();
  if (status === 'processing') return <RecheckButton transferId={id} />;

  return (
    <ReviewButtons
      partyIds={[userId, toUserId]}
      refusal={{ label: t('operator.transfers.refund.action'), onPress: () => onDecide('refund') }}
      approval={{
        label: t('operator.transfers.release.action'),
        onPress: () => onDecide('release'),
      }}
    />
  );
}

export function TransferScreen({ route }) {
  const { t } = useTranslation();
  const transferQuery = useGetOperatorTransferQuery(
    route.params.transferId,
    usePollingOptions(POLLING_INTERVAL_MS),
  );
  const transfer = transferQuery.currentData;
  const [decision, setDecision] = useState(null);

  const footer = isOpenStatus(transfer?.status) ? (
    <OpenTransferActions transfer={transfer} onDecide={setDecision} />
  ) : null;

  return (
    <Screen title={t('operator.transfers.title')} refreshQuery={transferQuery} footer={footer}>
      <QueryState query={transferQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <TransferDetails transfer={transfer} />
            <ReviewSheets
              key={transfer.id}
              transfer={transfer}
              decision={decision}
              onClose={() => setDecision(null)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
