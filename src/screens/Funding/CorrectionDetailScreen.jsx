import { useTranslation } from 'react-i18next';
import { SupportButton } from '../../components/buttons/SupportButton';
import { QueryState } from '../../components/feedback/QueryState';
import { DetailSkeleton } from '../../components/feedback/Skeleton';
import { IconCircle } from '../../components/graphics/IconCircle';
import { Card } from '../../components/layout/Card';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { Screen } from '../../components/layout/Screen';
import { DateTimeRow } from '../../components/rows/DateTimeRow';
import { CopyableDetailRow } from '../../components/rows/DetailRow';
import { Timeline } from '../../components/rows/Timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetCorrectionQuery } from '../../services/fundingsApi';
import { hasDebt, RepayButton } from './RepayButton';

const ICONS = {
  in: { icon: 'arrow-redo-outline', tone: 'positive' },
  out: { icon: 'arrow-undo-outline', tone: 'warning' },
};

function CorrectionTimeline({ correction }) {
  const { t } = useTranslation();
  const createStep = (textKey, state) => ({
    title: t(`${textKey}.title`, { owedAud: correction.owedAud }),
    caption: t(`${textKey}.message`),
    state,
  });

  const steps = [
    createStep(`funding.correction.causes.${correction.cause}`, 'completed'),
    hasDebt(correction) && createStep('funding.chargeback.debt', 'current'),
  ];
  return <Timeline steps={steps.filter(Boolean)} />;
}

function CorrectionDetail({ correction }) {
  const { t } = useTranslation();
  const { formatAud } = useFormatters();
  const { direction, amountAud, reference, createdAt } = correction;

  return (
    <>
      <DetailHeader
        icon={<IconCircle {...ICONS[direction]} size={64} />}
        amount={formatAud(amountAud)}
        caption={t(`funding.correction.captions.${direction}`)}
      />
      <CorrectionTimeline correction={correction} />
      <Card padding="detailRows">
        <DateTimeRow label={t('funding.correction.createdAt')} timestamp={createdAt} />
        <CopyableDetailRow label={t('funding.reference')} value={reference} />
      </Card>
    </>
  );
}

export function CorrectionDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetCorrectionQuery(route.params.correctionId);
  const correction = query.currentData;

  return (
    <Screen
      title={t('common.activity.correction.out')}
      refreshQuery={query}
      headerAction={<SupportButton reference={correction?.reference} />}
      footer={
        correction && hasDebt(correction) ? <RepayButton owedAud={correction.owedAud} /> : null
      }
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => <CorrectionDetail correction={correction} />}
      </QueryState>
    </Screen>
  );
}
