import { useTranslation } from 'react-i18next';
import { Countdown } from '../../components/feedback/Countdown';
import { QUOTE_REFRESH_SECONDS } from './useTradeQuote';

/** Counts down to the refresh of `tradeQuote`, or to the expiry of any `submittedQuote`. */
export function PriceCountdown({ tradeQuote, submittedQuote }) {
  const { t } = useTranslation();
  const { deadlineMs, expiresInSeconds } = submittedQuote ?? tradeQuote;
  const receivedAtMs = deadlineMs - expiresInSeconds * 1000;
  const totalSeconds = submittedQuote ? expiresInSeconds : QUOTE_REFRESH_SECONDS;

  return (
    <Countdown
      label={t(submittedQuote ? 'trade.priceHeld' : 'trade.nextPrice')}
      endLabel={submittedQuote ? null : t('trade.updatingPrice')}
      deadlineMs={receivedAtMs + totalSeconds * 1000}
      totalSeconds={totalSeconds}
    />
  );
}
