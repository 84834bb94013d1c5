import { skipToken } from '@reduxjs/toolkit/query';
import { useGetPayeeQuery } from '../../../services/payeesApi';
import { useGetRecipientQuery } from '../../../services/recipientsApi';

const PAYEE_CORRIDOR = { countryCode: 'AU', payoutCurrency: 'AUD' };

/** Loads the saved recipient `recipientId`, or the user `handle` or `payeeId` in the same shape. */
export function useDestinationQuery({ recipientId, handle, payeeId }) {
  const recipientQuery = useGetRecipientQuery(recipientId || skipToken);
  const payeeQuery = useGetPayeeQuery(payeeId || handle || skipToken);
  if (recipientId) return recipientQuery;

  const payee = payeeQuery.currentData;
  return { ...payeeQuery, currentData: payee && { ...payee, ...PAYEE_CORRIDOR, payeeId } };
}
