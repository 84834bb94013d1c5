import { skipToken } from '@reduxjs/toolkit/query';
import { useGetPayeeQuery } from '../../../services/payeesApi';
import { useGetRecipientQuery } from '../../../services/recipientsApi';

const PAYEE_CORRIDOR = { countryCode: 'AU', payoutCurrency: 'AUD' };

/** Loads the saved recipient `recipientId`, or the user `handle` in the shape of a recipient. */
export function useDestinationQuery({ recipientId, handle }) {
  const recipientQuery = useGetRecipientQuery(recipientId || skipToken);
  const payeeQuery = useGetPayeeQuery(handle || skipToken);
  if (recipientId) return recipientQuery;

  const payee = payeeQuery.currentData;
  return { ...payeeQuery, currentData: payee && { ...payee, ...PAYEE_CORRIDOR } };
}
