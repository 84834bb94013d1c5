import { useTranslation } from 'react-i18next';
import { Timeline } from '../../components/rows/Timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { describeFunding, getFundingContext } from '../../utils/describeFunding';

const STEP_STATES = {
  warning: 'current',
  positive: 'completed',
  negative: 'failed',
  neutral: 'stopped',
};

export function FundingTimeline({ funding }) {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const { status, createdAt, updatedAt } = funding;
  const { tone, title, message, declineReason } = describeFunding(t, funding);
  const caption =
    status === 'succeeded' ? formatRelativeDateTime(updatedAt) : (declineReason ?? message);

  const steps = [
    {
      title: t('funding.detail.started', { context: getFundingContext(funding) }),
      caption: formatRelativeDateTime(createdAt),
      state: 'completed',
    },
    { title, caption, state: STEP_STATES[tone] },
  ];
  return <Timeline steps={steps} />;
}
