import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FieldsSkeleton } from '../../components/feedback/FieldsSkeleton';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { selectEstimate } from '../../features/estimateSlice';
import { useListCorridorsQuery } from '../../services/corridorsApi';
import { useGetRecipientQuery } from '../../services/recipientsApi';
import { combineQueries } from '../../utils/combineQueries';
import { RecipientForm } from './RecipientForm';

export function RecipientFormScreen({ route }) {
  const estimate = useSelector(selectEstimate);
  const { recipientId, countryCode = estimate.countryCode } = route.params ?? {};
  const { t } = useTranslation();
  const corridors = useListCorridorsQuery();
  const recipient = useGetRecipientQuery(recipientId, { skip: !recipientId });
  const query = combineQueries(recipientId ? { corridors, recipient } : { corridors });
  const title = t(recipientId ? 'recipients.form.editTitle' : 'recipients.form.newTitle');

  return (
    <QueryScreen title={title} query={query} skeleton={<FieldsSkeleton fieldCount={4} />}>
      {(data) => <RecipientForm title={title} initialCountryCode={countryCode} {...data} />}
    </QueryScreen>
  );
}
