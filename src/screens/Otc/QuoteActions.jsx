import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Countdown } from '../../components/feedback/Countdown';
import { FooterHint } from '../../components/forms/FooterHint';
import { Notice } from '../../components/feedback/Notice';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { useResultNavigation } from '../../hooks/useResultNavigation';
import { buildOtcAcceptance } from '../../services/otcApi';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { DeclineButton } from './DeclineButton';
import { toTrade } from './toTrade';
import { useShortfall } from './useShortfall';

export function QuoteActions({ request }) {
  const { t } = useTranslation();
  const showResult = useResultNavigation();
  const { submit, isSubmitting, disabledReason: moneyDisabledReason } = useMoneyAction();
  const shortfall = useShortfall(request);
  const [error, setError] = useState();
  const { id, deadlineMs, quoteExpiresAt, updatedAt: quotedAt } = request;
  const disabledReason = moneyDisabledReason ?? (shortfall && t('common.insufficientBalance'));

  async function acceptQuote() {
    const outcome = await submit(buildOtcAcceptance(id), {
      promptMessage: t('otc.detail.acceptPrompt'),
    });
    setError(outcome.error);
    if (outcome.data) showResult('TradeResult', { trade: toTrade(outcome.data) });
  }

  return (
    <>
      <Notice tone="negative" message={error && getErrorMessage(t, error)} />
      <Countdown
        label={t('trade.priceHeld')}
        deadlineMs={deadlineMs}
        totalSeconds={differenceInSeconds(quoteExpiresAt, quotedAt)}
      />
      <FooterHint message={disabledReason} />
      <ButtonRow>
        <DeclineButton request={request} isDisabled={isSubmitting} />
        <Button
          label={t('otc.detail.accept')}
          isDisabled={disabledReason !== null}
          isLoading={isSubmitting}
          onPress={acceptQuote}
        />
      </ButtonRow>
    </>
  );
}
