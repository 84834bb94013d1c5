import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { IconCircle } from '../../components/graphics/IconCircle';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { SupportButton } from '../../components/buttons/SupportButton';
import { TracingRows } from '../../components/rows/TracingRows';
import { useFormatters } from '../../hooks/useFormatters';
import { ReportProblemLink } from '../../components/help/ReportProblemLink';
import { describeFunding, getFundingContext } from '../../utils/describeFunding';
import { FundingActions } from './FundingActions';
import { FundingSummary } from './FundingSummary';
import { FundingTimeline } from './FundingTimeline';
import { useLiveFundingQuery } from './useLiveFundingQuery';

function FundingHeader({ funding }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { tone, label } = describeFunding(t, funding);

  return (
    <DetailHeader
      icon={<IconCircle icon="card-outline" tone={tone} size={64} />}
      amount={formatAud(funding.amountAud)}
      amountColor={funding.status === 'failed' ? 'textSecondary' : 'text'}
      caption={t('funding.detail.caption', { context: getFundingContext(funding) })}
      badge={<StatusBadge tone={tone} label={label} />}
    />
  );
}

export function FundingDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveFundingQuery(route.params.fundingId);
  const funding = query.currentData;

  return (
    <Screen
      title={t('funding.detail.title')}
      refreshQuery={query}
      headerAction={<SupportButton reference={funding?.reference} />}
      footer={funding ? <FundingActions funding={funding} /> : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <FundingHeader funding={funding} />
            <FundingTimeline funding={funding} />
            <FundingSummary funding={funding}>
              <TracingRows providerReference={funding.processorRef} createdAt={funding.createdAt} />
            </FundingSummary>
            <ReportProblemLink resourceType="funding" resource={funding} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
