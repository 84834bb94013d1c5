import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { DetailRow } from '../../components/rows/DetailRow';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Screen } from '../../components/layout/Screen';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { SupportButton } from '../../components/buttons/SupportButton';
import { Timeline } from '../../components/rows/Timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveCardRefund } from './useLiveCardRefund';

const STATUS_APPEARANCES = {
  pending: { tone: 'warning', state: 'current' },
  succeeded: { tone: 'positive', state: 'completed' },
  failed: { tone: 'negative', state: 'failed' },
};

export function CardRefundDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatAud, formatRelativeDateTime } = useFormatters();
  const { amount, status, createdAt } = useLiveCardRefund(route.params.activity);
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
    <Screen title={t('account.refund.title')} headerAction={<SupportButton />}>
      <DetailHeader
        icon={<IconCircle icon="card-outline" tone={tone} size={64} />}
        amount={formatAud(amount)}
        caption={t('account.refund.caption')}
        badge={<StatusBadge tone={tone} label={t(`account.refund.${status}.badge`)} />}
      />
      <Timeline steps={steps} />
      <Card padding="detailRows">
        <DetailRow label={t('account.refund.source')} value={t('account.blockers.aud_balance')} />
        <DetailRow label={t('account.withdrawal.fee')} value={t('account.withdrawal.free')} />
      </Card>
    </Screen>
  );
}
