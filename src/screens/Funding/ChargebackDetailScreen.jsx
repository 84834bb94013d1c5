import { useTranslation } from 'react-i18next';
import { SupportButton } from '../../components/buttons/SupportButton';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { StatusBadge } from '../../components/feedback/StatusBadge';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Card } from '../../components/layout/Card';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { Screen } from '../../components/layout/Screen';
import { DateTimeRow } from '../../components/rows/DateTimeRow';
import { CopyableDetailRow } from '../../components/rows/DetailRow';
import { Timeline } from '../../components/rows/Timeline';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetChargebackQuery } from '../../services/fundingsApi';
import { hasDebt, RepayButton } from './RepayButton';

const STATUS_TONES = { open: 'warning', lost: 'negative', won: 'positive' };

function ChargebackTimeline({ chargeback }) {
  const { t } = useTranslation();
  const { isFrozen } = useCurrentUser();
  const { status, owedAud } = chargeback;
  const createStep = (name, state) => ({
    title: t(`funding.chargeback.${name}.title`, { owedAud }),
    caption: t(`funding.chargeback.${name}.message`),
    state,
  });

  const steps = [
    createStep(status, status === 'won' ? 'completed' : 'failed'),
    hasDebt(chargeback) && createStep('debt', 'current'),
    isFrozen && createStep('frozen', hasDebt(chargeback) ? 'upcoming' : 'current'),
  ];
  return <Timeline steps={steps.filter(Boolean)} />;
}

function ChargebackDetail({ chargeback }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { amountAud, status, reference, createdAt } = chargeback;
  const tone = STATUS_TONES[status];

  return (
    <>
      <DetailHeader
        icon={<IconCircle icon="arrow-undo-outline" tone={tone} size={64} />}
        amount={formatAud(amountAud)}
        caption={t('funding.chargeback.caption')}
        badge={<StatusBadge tone={tone} label={t(`funding.chargeback.${status}.label`)} />}
      />
      <ChargebackTimeline chargeback={chargeback} />
      <Card padding="detailRows">
        <DateTimeRow label={t('funding.chargeback.createdAt')} timestamp={createdAt} />
        <CopyableDetailRow label={t('funding.reference')} value={reference} />
      </Card>
    </>
  );
}

export function ChargebackDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetChargebackQuery(route.params.chargebackId);
  const chargeback = query.currentData;

  const footer =
    chargeback && hasDebt(chargeback) ? <RepayButton owedAud={chargeback.owedAud} /> : null;

  return (
    <Screen
      title={t('common.activity.chargeback.out')}
      refreshQuery={query}
      headerAction={<SupportButton />}
      footer={footer}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <ChargebackDetail chargeback={chargeback} />}
      </QueryState>
    </Screen>
  );
}
