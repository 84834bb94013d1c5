import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { SupportButton } from '../../../components/buttons/SupportButton';
import { Timeline } from '../../../components/rows/Timeline';
import { useFormatters } from '../../../hooks/useFormatters';
import { ReportProblemLink } from '../../../components/help/ReportProblemLink';
import { buildTimelineSteps } from './buildTimelineSteps';
import { CollectionCodeCard } from './CollectionCodeCard';
import { describeOutcome } from './describeOutcome';
import { FailureNotice } from './FailureNotice';
import { TellRecipientCard } from './TellRecipientCard';
import { TransferActions } from './TransferActions';
import { TransferHeader } from '../TransferHeader';
import { getTextContext, isPaidFor } from '../transferStatus';
import { TransferSummary } from './TransferSummary';
import { useLiveTransferQuery } from './useLiveTransferQuery';

/** The timeline explains the other statuses. */
function OutcomeNotice({ transfer }) {
  const { t } = useTranslation();
  const { status } = transfer;
  if (isPaidFor(transfer)) return null;

  const { title, message, declineReason } = describeOutcome(transfer, t);
  if (status === 'refunded')
    return <Notice tone="positive" icon="wallet-outline" message={message} />;
  return (
    <>
      <Notice icon="card-outline" title={title} message={message} />
      <Notice tone="negative" title={t('funding.failed.reason')} message={declineReason} />
    </>
  );
}

export function TransferDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime: formatTimestamp } = useFormatters();
  const query = useLiveTransferQuery(route.params.transferId);
  const transfer = query.currentData;

  return (
    <Screen
      title={t('send.detail.title', { context: getTextContext(transfer) })}
      refreshQuery={query}
      headerAction={
        <SupportButton label={t('send.detail.getHelp')} reference={transfer?.reference} />
      }
      footer={transfer ? <TransferActions transfer={transfer} /> : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <TransferHeader transfer={transfer} />
            <OutcomeNotice transfer={transfer} />
            <FailureNotice transfer={transfer} />
            <CollectionCodeCard transfer={transfer} />
            <Timeline steps={buildTimelineSteps(transfer, { t, formatTimestamp })} />
            <TellRecipientCard transfer={transfer} />
            <TransferSummary transfer={transfer} />
            <ReportProblemLink resourceType="transfer" resource={transfer} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
