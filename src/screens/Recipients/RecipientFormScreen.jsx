import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useGetCorridorsQuery } from '../../services/corridorsApi';
import { useGetRecipientQuery } from '../../services/recipientsApi';
import { combineQueries } from '../../utils/combineQueries';
import { RecipientForm } from './RecipientForm';

const SKELETON_FIELD_COUNT = 4;

function FieldsSkeleton() {
  return Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
    <View key={index} className="gap-2 pt-1">
      <Skeleton className="h-3 w-24 rounded-full" />
      <Skeleton className="h-[54px] rounded-2xl" />
    </View>
  ));
}

export function RecipientFormScreen({ route }) {
  const { recipientId, countryCode } = route.params ?? {};
  const { t } = useTranslation();
  const corridors = useGetCorridorsQuery();
  const recipient = useGetRecipientQuery(recipientId, { skip: !recipientId });
  const query = combineQueries(recipientId ? { corridors, recipient } : { corridors });
  const title = t(recipientId ? 'recipients.form.editTitle' : 'recipients.form.newTitle');

  if (query.currentData) {
    return <RecipientForm title={title} initialCountryCode={countryCode} {...query.currentData} />;
  }

  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={<FieldsSkeleton />} />
    </Screen>
  );
}
