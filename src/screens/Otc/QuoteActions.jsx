import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Countdown } from '../../components/Countdown';
import { FooterHint } from '../../components/FooterHint';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { useResultNavigation } from '../../hooks/useResultNavigation';
import { buildOtcAcceptance } from '../../services/otcApi';
import { useGetAvailableBalancesQuery } from '../../services/walletsApi';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { DeclineButton } from './DeclineButton';

/** Returns what the wallet lacks to accept the quote, or null if that is nothing or unknown. */
function useShortfall({ side, base, amount, baseAmount }) {
  const { data: balances } = useGetAvailableBalancesQuery();
  if (!balances) return null;

  const [currency, cost] = side === 'buy' ? ['AUD', amount] : [base, baseAmount];
  const missingAmount = new Big(cost).minus(balances[currency]);
  return missingAmount.gt(0) ? { currency, amount: missingAmount } : null;
}

function ShortfallNotice({ shortfall: { currency, amount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const openFunding = () =>
    navigation.navigate('FundWallet', { amountAud: amount.toFixed(), returnTo: 'OtcDetail' });

  return (
    <Notice
      title={t('common.insufficientBalance')}
      message={t('otc.detail.shortfall', { amount: formatAmount(amount, currency) })}
      onPress={currency === 'AUD' ? openFunding : undefined}
    />
  );
}

export function QuoteActions({ request }) {
  const { t } = useTranslation();
  const showResult = useResultNavigation();
  const { submit, isSubmitting, disabledReason } = useMoneyAction();
  const shortfall = useShortfall(request);
  const [error, setError] = useState();
  const { id, deadlineMs, quoteExpiresAt, updatedAt: quotedAt } = request;

  async function acceptQuote() {
    const outcome = await submit(buildOtcAcceptance(id), {
      promptMessage: t('otc.detail.acceptPrompt'),
    });
    setError(outcome.error);
    if (outcome.data) showResult('OtcResult', { request: outcome.data });
  }

  return (
    <>
      <Notice tone="negative" message={error && getErrorMessage(t, error)} />
      {shortfall ? <ShortfallNotice shortfall={shortfall} /> : null}
      <Countdown
        label={t('otc.detail.countdown')}
        deadlineMs={deadlineMs}
        totalSeconds={differenceInSeconds(quoteExpiresAt, quotedAt)}
      />
      <FooterHint message={disabledReason} />
      <ButtonRow>
        <DeclineButton request={request} isDisabled={isSubmitting} />
        <Button
          label={t('otc.detail.accept')}
          isDisabled={Boolean(disabledReason || shortfall)}
          isLoading={isSubmitting}
          onPress={acceptQuote}
        />
      </ButtonRow>
    </>
  );
}
