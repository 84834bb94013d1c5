import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailRowsSkeleton, ListSkeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { LinkCard } from '../../../components/layout/LinkCard';
import { Screen } from '../../../components/layout/Screen';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useGetTimelineRecordQuery } from '../../../services/customersApi';
import { useAuditEntrySummary } from '../AuditLog/useAuditEntrySummary';
import { CardCaseDetails, FundingCaseDetails } from '../Cases/CardCaseDetails';
import { NoteCard } from '../Cases/CaseNotes';
import { ChargebackCaseDetails } from '../Cases/ChargebackCaseDetails';
import { POLLING_INTERVAL_MS } from '../polling';
import { listRecordFields } from './recordFields';
import { EventRow } from './TimelineRow';

/** These subjects look as they do in a case. */
const SUBJECT_DETAILS = {
  funding: FundingCaseDetails,
  card_refund: CardCaseDetails,
  chargeback: ChargebackCaseDetails,
  repayment: ChargebackCaseDetails,
};

const COPYABLE_FIELDS = ['reference', 'ipAddress'];

function RecordFields({ record }) {
  const { t } = useTranslation();
  return (
    <Card padding="detailRows">
      {listRecordFields(record, useFormatters()).map(([name, value]) => {
        const Row = COPYABLE_FIELDS.includes(name) ? CopyableDetailRow : DetailRow;
        return <Row key={name} label={t(`customer.fields.${name}`)} value={value} />;
      })}
    </Card>
  );
}

function StaffActionDetails({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { route } = useAuditEntrySummary(entry);
  const { details, operatorEmail, createdAt } = entry;

  return (
    <>
      <NoteCard
        title={details.reason && t('operator.reason.label')}
        text={details.reason}
        authorEmail={operatorEmail}
        createdAt={createdAt}
      />
      {route && route[0] !== 'OperatorCustomer' ? (
        <LinkCard
          icon="open-outline"
          title={t('customer.openSubject')}
          subtitle={details.reference ?? details.number}
          onPress={() => navigation.navigate(...route)}
        />
      ) : null}
    </>
  );
}

/** @param {{ record: import('../../../services/customersApi').TimelineRecord }} props */
function RecordDetails({ record }) {
  const { event, subjectType, subject } = record;
  if (event.auditEntry) return <StaffActionDetails entry={event.auditEntry} />;

  const Details = SUBJECT_DETAILS[subjectType];
  return Details ? <Details staffCase={{ subject }} /> : <RecordFields record={record} />;
}

function RecordContent({ record }) {
  if (record.event.note) return <NoteCard {...record.event.note} />;
  return (
    <>
      <Card padding="listRows">
        <EventRow event={record.event} />
      </Card>
      <RecordDetails record={record} />
    </>
  );
}

/** The record behind one event of a customer's timeline. */
export function RecordScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { customerId, eventId } = params;
  const query = useGetTimelineRecordQuery(
    { customerId, eventId },
    usePollingOptions(POLLING_INTERVAL_MS),
  );
  const type = query.currentData?.subjectType ?? query.currentData?.event.type;
  const skeleton = (
    <>
      <ListSkeleton rowCount={1} />
      <DetailRowsSkeleton />
    </>
  );

  return (
    <Screen title={t([`customer.records.${type}`, 'customer.records.other'])} refreshQuery={query}>
      <QueryState query={query} skeleton={skeleton}>
        {(record) => <RecordContent record={record} />}
      </QueryState>
    </Screen>
  );
}
