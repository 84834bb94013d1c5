import { useTranslation } from 'react-i18next';
import { Timeline } from '../../components/rows/Timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { describeStatus, isRequestOpen } from './otcStatus';

const FINAL_STATES = { positive: 'completed', neutral: 'stopped', negative: 'failed' };

export function OtcTimeline({ request }) {
  const { t } = useTranslation();
  const { formatPrice, formatRelativeDateTime } = useFormatters();
  const { base, quote, status, quotedPrice, createdAt, updatedAt } = request;

  function getPricingSteps() {
    if (quotedPrice) {
      const caption = t('otc.timeline.pricedCaption', {
        price: formatPrice(quotedPrice, quote),
        asset: base,
      });
      return [{ title: t('otc.timeline.priced'), caption, state: 'completed' }];
    }
    if (status !== 'requested') return [];
    return [
      {
        title: t('otc.timeline.pricing'),
        caption: t('otc.timeline.pricingCaption'),
        state: 'current',
      },
    ];
  }

  function getLastStep() {
    if (isRequestOpen(request)) {
      return { title: t('otc.timeline.decision'), state: quotedPrice ? 'current' : 'upcoming' };
    }
    const { label, tone } = describeStatus(t, request);
    return {
      title: label,
      caption: formatRelativeDateTime(updatedAt),
      state: FINAL_STATES[tone],
    };
  }

  const firstStep = {
    title: t('otc.timeline.requested'),
    caption: formatRelativeDateTime(createdAt),
    state: 'completed',
  };
  return <Timeline steps={[firstStep, ...getPricingSteps(), getLastStep()]} />;
}
