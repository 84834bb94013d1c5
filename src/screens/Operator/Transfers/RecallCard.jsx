import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../../components/layout/LinkCard';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecallTransferMutation } from '../../../services/customersApi';
import { getCustomerName } from '../getCustomerName';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';

const RECALLABLE_STATUSES = ['created', 'flagged', 'processing', 'paid_out'];

/** For a transfer to the wrong person. The server refunds it or opens a case. */
export function RecallCard({ transfer: { id, status, sendAud, customer, userId, toUserId } }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const [recallTransfer] = useRecallTransferMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const disabledReason = useDecisionDisabledReason([userId, toUserId]);
  const sendRecall = (reason) => recallTransfer({ id, reason });

  return (
    <>
      {RECALLABLE_STATUSES.includes(status) && !disabledReason ? (
        <LinkCard
          icon="arrow-undo-outline"
          title={t('customer.recall.action')}
          subtitle={t('customer.recall.caption')}
          onPress={() => setIsSheetVisible(true)}
        />
      ) : null}
      <DecisionSheet
        isReasonRequired
        isVisible={isSheetVisible}
        textKey="customer.recall"
        textParams={{
          name: getCustomerName(customer),
          amount: formatAud(sendAud),
          context: status,
        }}
        onSubmit={sendRecall}
        findResult={({ reason }) => sendRecall(reason)}
        getSuccessContext={({ caseId }) => (caseId ? 'opened' : 'refunded')}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
