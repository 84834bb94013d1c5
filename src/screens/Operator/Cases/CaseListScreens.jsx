import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { ListScreen } from '../../../components/layout/ListScreen';
import { ListRow } from '../../../components/rows/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useListCasesInfiniteQuery } from '../../../services/operatorApi';
import { EmptyList } from '../EmptyList';
import { getCustomerName } from '../getCustomerName';
import { POLLING_INTERVAL_MS } from '../polling';
import { QueueScreen } from '../QueueScreen';
import { getCaseType } from './caseTypes';
import { useCaseBadge } from './useCaseBadge';

function getSubjectName({ customer, details, number }) {
  if (customer) return getCustomerName(customer);
  return details.recipientName ?? details.payerName ?? details.currency ?? number;
}

/** A queue shows whose case it is and its age. A customer's list shows its number and status. */
function CaseRow({ staffCase, isInQueue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAud, formatDuration } = useFormatters();
  const { id, number, type, status, details, ageSeconds, isOverdue } = staffCase;
  const { label, tone } = useCaseBadge(staffCase);
  const isWaiting = status === 'open' && !isOverdue && !staffCase.isAnswered;

  return (
    <ListRow
      leading={<IconCircle icon={getCaseType(type).icon} tone={tone} />}
      title={t(`cases.types.${type}.title`)}
      subtitle={isInQueue ? getSubjectName(staffCase) : number}
      value={details.amountAud && formatAud(details.amountAud)}
      valueCaption={isInQueue && isWaiting ? formatDuration(ageSeconds) : label}
      valueCaptionColor={isWaiting || isOverdue ? tone : 'textSecondary'}
      onPress={() => navigation.navigate('OperatorCase', { caseId: id })}
    />
  );
}

const renderQueuedCase = (staffCase) => <CaseRow isInQueue staffCase={staffCase} />;
const renderCase = (staffCase) => <CaseRow staffCase={staffCase} />;

const useLiveCasesQuery = (filter) =>
  useListCasesInfiniteQuery(filter, usePollingOptions(POLLING_INTERVAL_MS));

export function CaseQueueScreen({ route }) {
  const { queue } = route.params;
  return (
    <QueueScreen
      name={queue}
      query={useLiveCasesQuery({ queue })}
      renderItem={renderQueuedCase}
      emptyKey="cases.empty.queue"
    />
  );
}

export function CustomerCasesScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveCasesQuery({ customerId: route.params.customerId });
  return (
    <ListScreen
      title={t('cases.title')}
      query={query}
      renderItem={renderCase}
      emptyState={
        <EmptyList illustration="documents" textKey="cases.empty.customer" query={query} />
      }
    />
  );
}
