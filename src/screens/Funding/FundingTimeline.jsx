import { useTranslation } from 'react-i18next';
import { Timeline } from '../../components/rows/Timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { describeFailure } from './describeFailure';

const STEP_STATES = { pending: 'current', succeeded: 'completed', failed: 'failed' };

export function FundingTimeline({ funding }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const { status, createdAt, updatedAt } = funding;
  const captions = {
    pending: t('funding.detail.pendingCaption'),
    succeeded: formatRelativeDateTime(updatedAt),
    failed: describeFailure(t, funding),
  };

  const steps = [
    {
      title: t('funding.detail.started'),
      caption: formatRelativeDateTime(createdAt),
      state: 'completed',
    },
    { title: t(`funding.${status}.title`), caption: captions[status], state: STEP_STATES[status] },
  ];
  return <Timeline steps={steps} />;
}
