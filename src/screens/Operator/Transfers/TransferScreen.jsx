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
  useResolveTransferMutation,
  useReturnTransferMutation,
} from '../../../services/operatorApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { OutcomeButtons, OutcomeSheet, useOutcomeSelection } from '../Cases/Outcomes';
import { getCustomerName } from '../getCustomerName';
import { POLLING_INTERVAL_MS } from '../polling';
import { ReviewButtons } from '../ReviewButtons';
import { RecallCard } from './RecallCard';
import { TransferDetails } from './TransferDetails';

/** Lists what staff can record of a payout. A transfer to a wallet has none. */
function listPayoutOutcomes({ status, toUserId }) {
  if (status === 'processing') return ['paid_out', 'refunded'];
  return status === 'paid_out' && !toUserId ? ['payout_returned'] : [];
}

const isReleased = ({ timeline }) => timeline.some(({ status }) => status === 'processing');

function ReviewSheets({ transferQuery, decision, onClose }) {
  const { id, sendAud, customer, recipient } = transferQuery.currentData;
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
        findResult={createResultFinder(transferQuery, isReleased)}
        getSuccessContext={({ status }) => status}
        onClose={onClose}
      />
      <DecisionSheet
        isDestructive
        isReasonRequired
        isVisible={decision === 'refund'}
        textKey="operator.transfers.refund"
        textParams={textParams}
        onSubmit={(reason) => refundTransfer({ id, reason })}
        findResult={createResultFinder(transferQuery, ({ status }) => status === 'refunded')}
        onClose={onClose}
      />
    </>
  );
}

function ResolutionSheet({ transferQuery, selection }) {
  const [resolveTransfer] = useResolveTransferMutation();
  const [returnTransfer] = useReturnTransferMutation();
  const { id, sendAud, customer } = transferQuery.currentData;
  const isReturn = selection.outcome === 'payout_returned';
  const expectedStatus = isReturn ? 'refunded' : selection.outcome;

  return (
    <OutcomeSheet
      type="stuck_payout"
      selection={selection}
      textParams={{ amountAud: sendAud, customerName: getCustomerName(customer) }}
      onSubmit={({ outcome, reason }) =>
        isReturn ? returnTransfer({ id, reason }) : resolveTransfer({ id, outcome, reason })
      }
      findResult={createResultFinder(transferQuery, ({ status }) => status === expectedStatus)}
    />
  );
}

function TransferActions({ transfer, selection, onDecide }) {
  const { t } = useTranslation();
  const { status, userId, toUserId } = transfer;
  if (status !== 'flagged') {
    const outcomes = listPayoutOutcomes(transfer);
    return (
      <OutcomeButtons outcomes={outcomes} partyIds={[userId]} onSelect={selection.selectOutcome} />
    );
  }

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
  const selection = useOutcomeSelection();

  const hasActions =
    transfer && (transfer.status === 'flagged' || listPayoutOutcomes(transfer).length > 0);
  const footer = hasActions ? (
    <TransferActions transfer={transfer} selection={selection} onDecide={setDecision} />
  ) : null;

  return (
    <Screen title={t('operator.transfers.title')} refreshQuery={transferQuery} footer={footer}>
      <QueryState query={transferQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <TransferDetails transfer={transfer}>
              <RecallCard transfer={transfer} />
            </TransferDetails>
            <ReviewSheets
              transferQuery={transferQuery}
              decision={decision}
              onClose={() => setDecision(null)}
            />
            <ResolutionSheet transferQuery={transferQuery} selection={selection} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
