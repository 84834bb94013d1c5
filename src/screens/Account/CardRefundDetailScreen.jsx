import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { CopyableDetailRow, DetailRow } from '../../components/rows/DetailRow';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { SupportButton } from '../../components/buttons/SupportButton';
import { Timeline } from '../../components/rows/Timeline';
import { TracingRows } from '../../components/rows/TracingRows';
import { useFormatters } from '../../hooks/useFormatters';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { useGetCardRefundQuery, useCardRefundState } from '../../services/fundingsApi';
import { ReportProblemLink } from '../../components/help/ReportProblemLink';

const POLLING_INTERVAL_MS = 5000;

const STATUS_APPEARANCES = {
  pending: { tone: 'warning', state: 'current' },
  succeeded: { tone: 'positive', state: 'completed' },
  failed: { tone: 'negative', state: 'failed' },
};

function CardRefundDetail({ refund: { id, amountAud, status, reference, createdAt } }) {
  const { t } = useTranslation();
  const { formatAud, formatRelativeDateTime } = useFormatters();
  const { tone, state } = STATUS_APPEARANCES[status] ?? {};

  const steps = [
    {
      title: t('account.refund.requested'),
      caption: formatRelativeDateTime(createdAt),
      state: 'completed',
    },
    {
      title: t(`account.refund.${status}.title`),
      caption: t(`account.refund.${status}.message`),
      state,
    },
  ];

  return (
    <>
      <DetailHeader
        icon={<IconCircle icon="card-outline" tone={tone} size={64} />}
        amount={formatAud(amountAud)}
        caption={t('account.refund.caption')}
        badge={<StatusBadge tone={tone} label={t(`account.refund.${status}.badge`)} />}
      />
      <Timeline steps={steps} />
      <Card padding="detailRows">
        <DetailRow label={t('account.refund.source')} value={t('account.blockers.aud_balance')} />
        <DetailRow label={t('funding.fee')} value={t('funding.noFee')} />
        <CopyableDetailRow label={t('funding.reference')} value={reference} />
        <TracingRows createdAt={createdAt} />
      </Card>
      <ReportProblemLink resourceType="card_refund" resource={{ id, reference }} />
    </>
  );
}

export function CardRefundDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { refundId } = route.params;
  const status = useCardRefundState(refundId).currentData?.status;
  const pollingOptions = usePollingOptions(POLLING_INTERVAL_MS, {
    isEnabled: status === 'pending',
  });
  const query = useGetCardRefundQuery(refundId, pollingOptions);

  const optionsButton = (
    <Button
      label={t('account.refund.failed.action')}
      onPress={() => navigation.navigate('CloseAccount')}
    />
  );

  return (
    <Screen
      title={t('account.refund.title')}
      refreshQuery={query}
      headerAction={<SupportButton />}
      footer={status === 'failed' ? optionsButton : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(refund) => <CardRefundDetail refund={refund} />}
      </QueryState>
    </Screen>
  );
}
