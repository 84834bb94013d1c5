import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Countdown } from '../../components/feedback/Countdown';
import { FooterHint } from '../../components/forms/FooterHint';
import { Notice } from '../../components/feedback/Notice';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { usePausedAssets } from '../../hooks/usePrices';
import { useResultNavigation } from '../../hooks/useResultNavigation';
import { buildOtcAcceptanceRequest } from '../../services/otcApi';
import { DeclineButton } from './DeclineButton';
import { toTrade } from './toTrade';
import { useShortfall } from './useShortfall';

export function QuoteActions({ request }) {
  const { t } = useTranslation();
  const showResult = useResultNavigation();
  const {
    submit,
    isSubmitting,
    errorMessage,
    disabledReason: moneyDisabledReason,
  } = useMoneyAction();
  const shortfall = useShortfall(request);
  const { id, deadlineMs, quoteExpiresAt, updatedAt: quotedAt } = request;
  const isPaused = usePausedAssets([request.base, request.quote]).length > 0;
  const disabledReason =
    moneyDisabledReason ??
    (isPaused ? t('markets.movePending') : shortfall && t('common.insufficientBalance'));

  const acceptQuote = () =>
    submit(buildOtcAcceptanceRequest(id), {
      promptMessage: t('otc.detail.acceptPrompt'),
      navigate: (acceptedRequest) => showResult('TradeResult', { trade: toTrade(acceptedRequest) }),
    });

  return (
    <>
      <Notice tone="negative" message={errorMessage} />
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
