import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { FooterHint } from '../../../components/forms/FooterHint';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import {
  useFreezeCustomerMutation,
  useGetCustomerQuery,
  useListOperatorTransfersInfiniteQuery,
  useUnfreezeCustomerMutation,
} from '../../../services/operatorApi';
import { combineQueries } from '../../../utils/combineQueries';
import { createResultFinder } from '../../../utils/lostResponses';
import { CustomerBalances } from './CustomerBalances';
import { CustomerProfile } from './CustomerProfile';
import { CustomerRecords } from './CustomerRecords';
import { getCustomerName } from '../getCustomerName';
import { LatestTransfers } from './LatestTransfers';
import { POLLING_INTERVAL_MS } from '../polling';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';

const LATEST_TRANSFER_COUNT = 5;

function FreezeButton({ user, onDecide }) {
  const { t } = useTranslation();
  const disabledReason = useDecisionDisabledReason([user.id]);
  const decision = user.isFrozen ? 'unfreeze' : 'freeze';

  return (
    <>
      <FooterHint message={disabledReason} />
      <Button
        variant={user.isFrozen ? 'primary' : 'destructive'}
        icon={user.isFrozen ? 'lock-open-outline' : 'snow-outline'}
        label={t(`operator.customer.${decision}.action`)}
        isDisabled={disabledReason !== null}
        onPress={() => onDecide(decision)}
      />
    </>
  );
}

function FreezeSheets({ customerQuery, decision, onClose }) {
  const { user } = customerQuery.currentData;
  const [freezeCustomer] = useFreezeCustomerMutation();
  const [unfreezeCustomer] = useUnfreezeCustomerMutation();
  const sheetProps = {
    isReasonRequired: true,
    findResult: createResultFinder(
      customerQuery,
      (customer) => customer.user.isFrozen === (decision === 'freeze'),
    ),
    textParams: { name: getCustomerName(user) },
    onClose,
  };

  return (
    <>
      <DecisionSheet
        {...sheetProps}
        isDestructive
        isVisible={decision === 'freeze'}
        textKey="operator.customer.freeze"
        onSubmit={(reason) => freezeCustomer({ id: user.id, reason })}
      />
      <DecisionSheet
        {...sheetProps}
        isVisible={decision === 'unfreeze'}
        textKey="operator.customer.unfreeze"
        onSubmit={(reason) => unfreezeCustomer({ id: user.id, reason })}
      />
    </>
  );
}

export function CustomerScreen({ route }) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const pollingOptions = usePollingOptions(POLLING_INTERVAL_MS);
  const customerQuery = useGetCustomerQuery(customerId, pollingOptions);
  const accountQuery = combineQueries({
    customer: customerQuery,
    transfers: useListOperatorTransfersInfiniteQuery(
      { userId: customerId, limit: LATEST_TRANSFER_COUNT },
      pollingOptions,
    ),
  });
  const customer = accountQuery.currentData?.customer;
  const [decision, setDecision] = useState(null);

  const isOpen = customer?.closedAt === null;
  const footer = isOpen ? <FreezeButton user={customer.user} onDecide={setDecision} /> : null;

  return (
    <Screen title={t('operator.customer.title')} refreshQuery={accountQuery} footer={footer}>
      <QueryState query={accountQuery} skeleton={<DetailSkeleton />}>
        {({ transfers }) => (
          <>
            <CustomerProfile customer={customer} />
            <LatestTransfers customerId={customerId} page={transfers.pages[0]} />
            <CustomerBalances customer={customer} />
            <CustomerRecords customer={customer} />
            <FreezeSheets
              key={customerId}
              customerQuery={customerQuery}
              decision={decision}
              onClose={() => setDecision(null)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
