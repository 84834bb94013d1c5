import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { CaseHeader } from '../../../components/help/CaseHeader';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { CopyableDetailRow, DetailRow } from '../../../components/rows/DetailRow';
import { useRowSpacingClasses } from '../../../components/rows/ListRow';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useGetCaseQuery, useResolveCaseMutation } from '../../../services/operatorApi';
import { createResultFinder } from '../../../utils/lostResponses';
import { CustomerRow } from '../CustomerRow';
import { getCustomerName } from '../getCustomerName';
import { POLLING_INTERVAL_MS } from '../polling';
import { CaseNotes, NoteCard } from './CaseNotes';
import { getCaseType } from './caseTypes';
import { OutcomeButtons, OutcomeSheet, useOutcomeSelection } from './Outcomes';
import { useCaseBadge } from './useCaseBadge';

const CLOSING_OUTCOMES = ['handled', 'resolved'];

function getTextParams({ details, customer }) {
  return { ...details, customerName: customer && getCustomerName(customer) };
}

/** What staff have to do, and for whom. */
function CaseBrief({ staffCase }) {
  const { t } = useTranslation();
  const { type, status, customer } = staffCase;
  const spacingClasses = useRowSpacingClasses();
  const isOpen = status === 'open';
  if (!isOpen && !customer) return null;

  return (
    <Card padding="listRows">
      {isOpen ? (
        <Text className={clsx('py-3', spacingClasses)}>
          {t(`cases.types.${type}.message`, getTextParams(staffCase))}
        </Text>
      ) : null}
      {isOpen && customer ? <Divider /> : null}
      {customer ? <CustomerRow customer={customer} /> : null}
    </Card>
  );
}

function CaseOutcome({ staffCase: { type, outcome, reason, closedByEmail, closedAt } }) {
  const { t } = useTranslation();
  return (
    <NoteCard
      title={t(`cases.outcomes.${outcome}.result`, { context: type })}
      text={reason}
      authorEmail={closedByEmail}
      createdAt={closedAt}
    />
  );
}

function CaseFacts({ staffCase: { number, createdAt, dueAt } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <>
      <SectionHeader title={t('cases.case')} />
      <Card padding="detailRows">
        <CopyableDetailRow label={t('cases.number')} value={number} />
        <DetailRow label={t('cases.createdAt')} value={formatDateTime(createdAt)} />
        {dueAt ? <DetailRow label={t('cases.dueAt')} value={formatDateTime(dueAt)} /> : null}
      </Card>
    </>
  );
}

function CaseContent({ caseQuery, selection }) {
  const { t } = useTranslation();
  const [resolveCase] = useResolveCaseMutation();
  const staffCase = caseQuery.currentData;
  const { id, type, status } = staffCase;
  const { icon, Details } = getCaseType(type);
  const badge = useCaseBadge(staffCase);

  return (
    <>
      <CaseHeader icon={icon} title={t(`cases.types.${type}.title`)} badge={badge} />
      {status === 'closed' ? <CaseOutcome staffCase={staffCase} /> : null}
      <CaseBrief staffCase={staffCase} />
      {Details ? <Details staffCase={staffCase} caseQuery={caseQuery} /> : null}
      <CaseFacts staffCase={staffCase} />
      <CaseNotes caseQuery={caseQuery} />
      <OutcomeSheet
        type={type}
        selection={selection}
        textParams={getTextParams(staffCase)}
        onSubmit={(decision) => resolveCase({ id, ...decision })}
        findResult={createResultFinder(caseQuery, ({ outcome }) => outcome === selection.outcome)}
      />
    </>
  );
}

function CaseActions({ staffCase, selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, type, subjectId, customer, outcomes, messages } = staffCase;
  const { getRoute, isReplyRequired, outcomeRouteNames = {} } = getCaseType(type);
  const isReplyMissing = isReplyRequired && !messages.some(({ isFromStaff }) => isFromStaff);
  const isClosingOnly = outcomes.every((outcome) => CLOSING_OUTCOMES.includes(outcome));

  function selectOutcome(outcome) {
    if (outcomeRouteNames[outcome]) navigation.navigate(outcomeRouteNames[outcome], { caseId: id });
    else selection.selectOutcome(outcome);
  }

  if (getRoute) {
    const openReview = () => navigation.navigate(...getRoute(subjectId));
    return <Button label={t('cases.review')} onPress={openReview} />;
  }
  return (
    <OutcomeButtons
      type={type}
      outcomes={outcomes}
      partyIds={[customer?.id]}
      variant={isClosingOnly ? 'contrast' : 'secondary'}
      onSelect={selectOutcome}
      unmetCondition={isReplyMissing ? t('errors.case_unanswered') : null}
    />
  );
}

export function CaseScreen({ route }) {
  const { t } = useTranslation();
  const caseQuery = useGetCaseQuery(route.params.caseId, usePollingOptions(POLLING_INTERVAL_MS));
  const staffCase = caseQuery.currentData;
  const selection = useOutcomeSelection();
  const hasActions =
    staffCase?.status === 'open' &&
    (staffCase.outcomes.length > 0 || getCaseType(staffCase.type).getRoute);

  return (
    <Screen
      title={t('cases.case')}
      refreshQuery={caseQuery}
      footer={hasActions ? <CaseActions staffCase={staffCase} selection={selection} /> : null}
    >
      <QueryState query={caseQuery} skeleton={<DetailSkeleton />}>
        {() => <CaseContent caseQuery={caseQuery} selection={selection} />}
      </QueryState>
    </Screen>
  );
}
