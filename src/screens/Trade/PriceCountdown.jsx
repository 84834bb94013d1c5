import { useTranslation } from 'react-i18next';
import { Countdown } from '../../components/feedback/Countdown';
import { QUOTE_REFRESH_SECONDS } from './useTradeQuote';

/** Counts down to the next refresh or, during a submission, to the expiry of `tradeQuote`. */
export function PriceCountdown({ tradeQuote: { deadlineMs, expiresInSeconds }, isSubmitting }) {
  const { t } = useTranslation();
  const receivedAtMs = deadlineMs - expiresInSeconds * 1000;
  const totalSeconds = isSubmitting ? expiresInSeconds : QUOTE_REFRESH_SECONDS;

  return (
    <Countdown
      label={t(isSubmitting ? 'trade.priceHeld' : 'trade.nextPrice')}
      deadlineMs={receivedAtMs + totalSeconds * 1000}
      totalSeconds={totalSeconds}
    />
  );
}
