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
import { FailureNotice } from './FailureNotice';
import { TransferActions } from './TransferActions';
import { TransferHeader } from '../TransferHeader';
import { TransferSummary } from './TransferSummary';
import { useLiveTransferQuery } from './useLiveTransferQuery';

export function TransferDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime: formatTimestamp } = useFormatters();
  const query = useLiveTransferQuery(route.params.transferId);
  const transfer = query.currentData;

  return (
    <Screen
      title={t('send.detail.title')}
      refreshQuery={query}
      headerAction={
        <SupportButton label={t('send.detail.getHelp')} reference={transfer?.reference} />
      }
      footer={transfer ? <TransferActions transfer={transfer} /> : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {({ status, sendAud }) => (
          <>
            <TransferHeader transfer={transfer} />
            {status === 'refunded' ? (
              <Notice
                tone="positive"
                icon="wallet-outline"
                message={t('send.detail.refunded', { sendAud })}
              />
            ) : null}
            <FailureNotice transfer={transfer} />
            <CollectionCodeCard transfer={transfer} />
            <Timeline steps={buildTimelineSteps(transfer, { t, formatTimestamp })} />
            <TransferSummary transfer={transfer} />
            <ReportProblemLink resourceType="transfer" resource={transfer} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
