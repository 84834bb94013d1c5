import { useTranslation } from 'react-i18next';
import { Countdown } from '../../components/feedback/Countdown';
import { isLocalPayout } from '../../utils/isLocalPayout';

export function QuoteCountdown({ quote }) {
  const { t } = useTranslation();
  return (
    <Countdown
      label={t(isLocalPayout(quote) ? 'send.quote.quoteHeld' : 'send.quote.rateHeld')}
      deadlineMs={quote.deadlineMs}
      totalSeconds={quote.expiresInSeconds}
    />
  );
}
