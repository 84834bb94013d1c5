import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useGetConfigQuery } from '../../../services/configApi';
import { useGetCorridorsQuery } from '../../../services/corridorsApi';
import { useGetAvailableBalancesQuery } from '../../../services/walletsApi';
import { combineQueries } from '../../../utils/combineQueries';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { QuoteForm } from './QuoteForm';
import { QuoteSkeleton } from './QuoteSkeleton';
import { useDestinationQuery } from './useDestinationQuery';

const UNKNOWN_DESTINATION_CODES = ['not_found', 'invalid_request'];

/**
 * Params: `recipientId` or `handle`, and optionally `sendAud`; a deep link can set all three.
 * `expectedName` is the name that `handle` had in an earlier transfer.
 */
export function SendQuoteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { recipientId, handle, sendAud = '', expectedName } = route.params ?? {};
  const destinationQuery = useDestinationQuery({ recipientId, handle });
  const balancesQuery = useGetAvailableBalancesQuery();
  const query = combineQueries({
    recipient: destinationQuery,
    balances: balancesQuery,
    corridors: useGetCorridorsQuery(),
    config: useGetConfigQuery(),
  });
  useRefetchOnFocus(balancesQuery);

  const { error } = destinationQuery;
  const isUnknown = (!recipientId && !handle) || UNKNOWN_DESTINATION_CODES.includes(error?.code);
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
          tone="warning"
          icon="people-outline"
          title={t('send.quote.unavailable.title')}
          message={isUnknown ? t('send.quote.unavailable.message') : getErrorMessage(t, error)}
        />
      </Screen>
    );
  }

  if (!query.currentData) {
    return (
      <Screen title={t('send.quote.title')}>
        <QueryState query={query} skeleton={<QuoteSkeleton />} />
      </Screen>
    );
  }

  const { recipient } = query.currentData;
  const isHandleReassigned = handle && expectedName && expectedName !== recipient.name;
  return (
    <QuoteForm
      // Another destination or currency starts a new draft.
      key={`${recipient.id ?? recipient.handle}:${recipient.payoutCurrency}`}
      {...query.currentData}
      initialSendAud={String(sendAud)}
      warning={isHandleReassigned ? t('send.quote.handleReassigned') : null}
    />
  );
}
