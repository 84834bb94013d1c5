import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Screen } from '../../../components/layout/Screen';
import { CalculatorSkeleton } from '../../../components/sending/TransferCalculator';
import { selectEstimate } from '../../../features/estimateSlice';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useGetConfigQuery } from '../../../services/configApi';
import { useListCorridorsQuery } from '../../../services/corridorsApi';
import { useGetAvailableBalancesQuery } from '../../../services/walletsApi';
import { combineQueries } from '../../../utils/combineQueries';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { getInitialAmount } from '../../../utils/transferAmounts';
import { QuoteForm } from './QuoteForm';
import { useDestinationQuery } from './useDestinationQuery';

const UNKNOWN_DESTINATION_CODES = ['not_found', 'invalid_request'];

function QuoteSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <CalculatorSkeleton />
      <ListSkeleton rowCount={2} />
    </>
  );
}

function isRecipientEdited({ name, accountNumber }, { expectedName, expectedAccountNumber }) {
  if (!expectedName) return false;
  return name !== expectedName || accountNumber !== expectedAccountNumber;
}

/**
 * Params: `recipientId` or `handle`, and optionally `sendAud`; a deep link can set all three.
 * Without an amount, the calculator's applies. With `scheduleLeadDays`, it opens as a fortnightly
 * schedule that starts in that many days.
 * `receiveAmount` with its `payoutCurrency` replaces `sendAud`. Repeating a transfer sets its
 * `paymentReference`, and `payeeId` in place of `handle` or the `expectedName` and
 * `expectedAccountNumber` that the saved recipient had then. `paymentMethod: 'card'` retries a card.
 */
export function SendQuoteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { recipientId, handle, payeeId, scheduleLeadDays } = route.params ?? {};
  const estimate = useSelector(selectEstimate);
  const destinationQuery = useDestinationQuery({ recipientId, handle, payeeId });
  const balancesQuery = useGetAvailableBalancesQuery();
  const query = combineQueries({
    recipient: destinationQuery,
    balances: balancesQuery,
    corridors: useListCorridorsQuery(),
    config: useGetConfigQuery(),
  });
  useRefetchOnFocus(balancesQuery);

  const { error } = destinationQuery;
  const isUnknown =
    !(recipientId || handle || payeeId) || UNKNOWN_DESTINATION_CODES.includes(error?.code);
  if (isUnknown || error?.params.field === 'handle') {
    return (
      <Screen
        title={t('send.quote.title')}
        footer={
          <Button
            label={t('send.quote.unavailable.action')}
            onPress={() => navigation.navigate('Recipients', { isPicking: true })}
          />
        }
      >
        <EmptyState
          illustration="recipients"
          title={t('send.quote.unavailable.title')}
          message={isUnknown ? t('send.quote.unavailable.message') : getErrorMessage(t, error)}
        />
      </Screen>
    );
  }

  const hasAmount = route.params.sendAud || route.params.receiveAmount;
  const amountParams = hasAmount ? route.params : (estimate.amount ?? {});
  return (
    <QueryScreen title={t('send.quote.title')} query={query} skeleton={<QuoteSkeleton />}>
      {({ recipient }) => (
        <QuoteForm
          // Another destination or currency starts a new draft.
          key={`${recipient.id ?? recipient.handle}:${recipient.payoutCurrency}`}
          {...query.currentData}
          initialAmount={getInitialAmount(amountParams, recipient)}
          scheduleLeadDays={Number.isInteger(scheduleLeadDays) ? scheduleLeadDays : null}
          initialPayment={route.params.paymentMethod === 'card' ? 'card' : null}
          initialReference={route.params.paymentReference ?? ''}
          warning={
            isRecipientEdited(recipient, route.params)
              ? t('send.quote.recipientEdited', { name: route.params.expectedName })
              : null
          }
        />
      )}
    </QueryScreen>
  );
}
